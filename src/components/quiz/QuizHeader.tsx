import type { ReactElement } from 'react';

import { RunHeader } from '@/components/quiz/RunHeader';
import { RunProgress } from '@/components/quiz/RunProgress';
import { AppText } from '@/components/ui/AppText';
import { getCurrentItem } from '@/domain/quiz';
import type { QuizSession } from '@/domain/quizSession';
import { formatDate } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface QuizHeaderProps {
  session: QuizSession;
  onClose: () => void;
}

export function QuizHeader({ session: { origin, run }, onClose }: QuizHeaderProps): ReactElement {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();

  if (origin.type !== 'daily') {
    return (
      <RunHeader onClose={onClose}>
        <RunProgress run={run} trackColor={run.phase === 'question' ? 'border' : 'surface'} />
      </RunHeader>
    );
  }

  const { publishDate } = getCurrentItem(run);
  return (
    <RunHeader onClose={onClose}>
      <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.3} style={tw`flex-1`}>
        {t(origin.isToday ? 'common.dailyQuestion' : 'quiz.pastDailyQuestion')}
      </AppText>
      {publishDate && (
        <AppText variant="label" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {formatDate(publishDate, 'monthDayWeekday', locale)}
        </AppText>
      )}
    </RunHeader>
  );
}
