import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import type { QuizRun } from '@/domain/quizSession';
import { getChapterScores } from '@/domain/score';
import { useChapters } from '@/hooks/useChapters';
import { formatChapterTitle } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function ChapterBreakdown({ run }: { run: QuizRun }): ReactElement | null {
  const { tw } = useTheme();
  const translator = useTranslation();
  const { t } = translator;
  const { data: chapters } = useChapters();
  const isLargeText = useIsLargeText();
  if (!chapters) return null;

  return (
    <>
      <SectionHeader title={t('quiz.result.byChapter')} />
      <Card style={tw`gap-3`}>
        {getChapterScores(run, chapters).map(({ chapter, score }) => {
          const title = formatChapterTitle(chapter, translator);
          return (
            <View
              key={chapter.id}
              accessible
              role="group"
              aria-label={t('quiz.result.chapterScore', { title, ...score })}
              style={tw`flex-row items-center gap-3`}
            >
              <AppText variant="label" style={tw`flex-1`}>
                {title}
              </AppText>
              {!isLargeText && <ProgressBar fraction={score.percent / 100} style={tw`w-1/5`} />}
              <AppText variant="label" isNumeric style={tw`min-w-10 text-right`}>
                {`${score.correctCount} / ${score.answeredCount}`}
              </AppText>
            </View>
          );
        })}
      </Card>
    </>
  );
}
