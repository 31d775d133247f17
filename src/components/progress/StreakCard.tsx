import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Progress } from '@/api/generated';
import { StudyCalendar } from '@/components/progress/StudyCalendar';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { getStreakStatus } from '@/domain/studyCalendar';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function StreakCard({ progress }: { progress: Progress }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { currentStreak, longestStreak } = progress;
  const statusText = t(`progress.streak.${getStreakStatus(progress)}`, { count: longestStreak });
  return (
    <Card style={tw`pb-3`}>
      <View
        accessible
        role="group"
        aria-label={`${t('study.streak', { count: currentStreak })}, ${statusText}`}
        style={tw`flex-row items-center gap-3`}
      >
        <IconTile icon="flame" size="large" tone="warning" iconColor="streak" />
        <View style={tw`flex-1`}>
          <View style={tw`flex-row flex-wrap items-baseline gap-x-1.5`}>
            <AppText variant="title1" isNumeric style={tw`text-[32px] leading-[38px]`}>
              {currentStreak}
            </AppText>
            <AppText variant="title2">
              {t('progress.streak.unit', { count: currentStreak })}
            </AppText>
          </View>
          <AppText variant="caption" color="textSecondary">
            {statusText}
          </AppText>
        </View>
      </View>
      <StudyCalendar progress={progress} />
    </Card>
  );
}
