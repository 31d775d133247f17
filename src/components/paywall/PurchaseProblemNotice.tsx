import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useTranslation } from '@/lib/i18n';

import type { PurchaseProblem } from './purchaseProblem';

const INFORMATIONAL_PROBLEMS: PurchaseProblem[] = ['cancelled', 'nothingToRestore'];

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
  const isInformational = INFORMATIONAL_PROBLEMS.includes(problem);
  // Notice announces only the danger tone.
  useAnnouncement(isInformational ? title : undefined);
  return (
    <Notice
      tone={isInformational ? 'warning' : 'danger'}
      icon={isInformational ? 'information-circle' : undefined}
      title={title}
      message={t(`paywall.problems.${problem}.message`)}
      style={style}
    />
  );
}
