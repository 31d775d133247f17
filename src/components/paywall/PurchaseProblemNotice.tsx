import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useTranslation } from '@/lib/i18n';

import type { PurchaseProblem } from './purchaseProblem';

const HARMLESS_PROBLEMS: PurchaseProblem[] = ['cancelled', 'nothingToRestore'];

interface PurchaseProblemNoticeProps {
  problem: PurchaseProblem;
  style?: StyleProp<ViewStyle>;
}

export function PurchaseProblemNotice({
  problem,
  style,
}: PurchaseProblemNoticeProps): ReactElement {
  const { t } = useTranslation();
  const title = t(`paywall.problems.${problem}.title`);
  const isHarmless = HARMLESS_PROBLEMS.includes(problem);
  // Notice announces only the danger tone.
  useAnnouncement(isHarmless ? title : undefined);
  return (
    <Notice
      tone={isHarmless ? 'warning' : 'danger'}
      icon={isHarmless ? 'information-circle' : undefined}
      title={title}
      message={t(`paywall.problems.${problem}.message`)}
      style={style}
    />
  );
}
