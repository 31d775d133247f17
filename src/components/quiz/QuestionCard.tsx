import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Question } from '@/api/generated';
import { SentenceText } from '@/components/question/SentenceText';
import { TranslationText } from '@/components/question/TranslationText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface QuestionCardProps {
  question: Question;
  chapterTitle?: string;
  isTranslationVisible: boolean;
  isCompact: boolean;
  /** Straddles the top edge of the card. */
  countdown?: ReactNode;
}

export function QuestionCard({
  question,
  chapterTitle,
  isTranslationVisible,
  isCompact,
  countdown,
}: QuestionCardProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Card
      style={[
        tw`grow items-center gap-2 rounded-sheet`,
        !isCompact && tw`pb-5`,
        !!countdown && tw`mt-10`,
      ]}
    >
      {countdown && (
        <View style={tw`-mt-14 rounded-full border border-border bg-surface p-1.5`}>
          {countdown}
        </View>
      )}
      <View style={tw`grow justify-center self-stretch ${isCompact ? 'gap-1.5' : 'gap-4'}`}>
        <SentenceText
          sentence={question.sentence}
          variant={isCompact ? 'sentence' : 'question'}
          isCentered
        />
        {isTranslationVisible && (
          <TranslationText
            text={question.translationJa}
            variant={isCompact ? 'note' : 'body'}
            isCentered
          />
        )}
      </View>
      {chapterTitle && <Chip label={chapterTitle} />}
      {question.source && (
        <Chip label={t('quiz.source', { source: question.source })} language="ja" />
      )}
    </Card>
  );
}
