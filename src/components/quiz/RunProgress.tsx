import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Answer, Run } from '@/domain/quiz';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import type { ColorToken } from '@/lib/themeTokens';

interface RunProgressProps {
  run: Run<unknown, Answer>;
  trackColor?: ColorToken;
}

export function RunProgress({ run, trackColor = 'border' }: RunProgressProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const number = run.index + 1;
  const total = run.items.length;
  const label = t('quiz.progress', { number, total });
  useAnnouncement(run.phase === 'question' ? label : undefined);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={number}
      style={tw`flex-1 flex-row items-center gap-3`}
    >
      <ProgressBar
        fraction={number / total}
        height={10}
        trackColor={trackColor}
        style={tw`flex-1`}
      />
      <AppText variant="label" color="textSecondary" isNumeric>
        <AppText variant="label" weight="heavy" isNumeric>
          {number}
        </AppText>
        {` / ${total}`}
      </AppText>
    </View>
  );
}
