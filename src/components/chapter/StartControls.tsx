import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Question } from '@/api/generated';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import {
  getOrderedRange,
  RUN_LENGTHS,
  selectRandomQuestions,
  type RunLength,
} from '@/domain/chapterRun';
import { useStartQuiz } from '@/hooks/useStartQuiz';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface StartControlsProps {
  questions: Question[];
  resumeIndex: number;
}

export function StartControls({ questions, resumeIndex }: StartControlsProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const startQuiz = useStartQuiz();
  const [runLength, setRunLength] = useState<RunLength>(RUN_LENGTHS[0]);
  const { startIndex, endIndex } = getOrderedRange(questions.length, resumeIndex, runLength);
  const options = RUN_LENGTHS.map((value) => ({
    value,
    label:
      value === 'all'
        ? t('chapter.countPicker.all')
        : t('chapter.countPicker.count', { count: value }),
  }));

  return (
    <>
      <View style={tw`flex-row flex-wrap items-center gap-x-4 gap-y-1`}>
        <AppText variant="label" color="textSecondary">
          {t('chapter.countPicker.label')}
        </AppText>
        <SegmentedControl
          label={t('chapter.countPicker.label')}
          options={options}
          value={runLength}
          onValueChange={setRunLength}
          style={tw`min-w-48 flex-1`}
        />
      </View>
      <AppText variant="caption" color="textSecondary" style={tw`-my-1 pr-2 text-right`}>
        {t(endIndex - startIndex === 1 ? 'chapter.singleRange' : 'chapter.range', {
          first: startIndex + 1,
          last: endIndex,
        })}
      </AppText>
      <View style={tw`flex-row flex-wrap gap-2.5`}>
        <Button
          variant="secondary"
          icon={isNarrow ? undefined : 'shuffle'}
          label={t('chapter.random')}
          onPress={() =>
            startQuiz(selectRandomQuestions(questions, runLength), {
              type: 'chapter',
              mode: 'random',
            })
          }
          style={tw`grow`}
        />
        <Button
          icon={isNarrow ? undefined : 'play'}
          label={t('chapter.startInOrder')}
          onPress={() =>
            startQuiz(questions.slice(startIndex, endIndex), { type: 'chapter', mode: 'order' })
          }
          style={tw`grow-2`}
        />
      </View>
    </>
  );
}
