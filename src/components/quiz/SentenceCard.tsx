import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Question } from '@/api/generated';
import { SentenceText } from '@/components/question/SentenceText';
import { TranslationText } from '@/components/question/TranslationText';
import { AudioButton } from '@/components/quiz/AudioButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { getCorrectChoice } from '@/domain/sentence';
import { useSentenceAudio } from '@/hooks/useSentenceAudio';
import { useSettings } from '@/hooks/useSettings';
import { useTranslation, type Locale } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface SentenceCardProps {
  question: Question;
  chapterTitle?: string;
}

/** The correct sentence with its translation and audio. */
export function SentenceCard({ question, chapterTitle }: SentenceCardProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const audio = useSentenceAudio(question.audioUrl, useSettings().autoplayAudio);

  return (
    <Card hasShadow style={tw`gap-2 py-3.5`}>
      <View style={tw`flex-row gap-2`}>
        <SentenceText
          sentence={question.sentence}
          answer={getCorrectChoice(question)}
          variant="sentence"
          style={tw`flex-1 self-center`}
        />
        <AudioButton status={audio.status} onPress={audio.replay} />
      </View>
      <TranslationText text={question.translationJa} variant="label" />
      {chapterTitle && <Footnote icon="book-outline" text={chapterTitle} />}
      {question.source && (
        <Footnote
          icon="document-text-outline"
          text={t('quiz.source', { source: question.source })}
          language="ja"
        />
      )}
      {audio.status === 'unavailable' && (
        <Footnote icon="alert-circle-outline" text={t('quiz.audio.unavailable')} />
      )}
    </Card>
  );
}

interface FootnoteProps {
  icon: IconName;
  text: string;
  language?: Locale;
}

function Footnote({ icon, text, language }: FootnoteProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-1.5 border-t border-border pt-2.5`}>
      <Icon name={icon} size={15} color="textSecondary" />
      <AppText variant="caption" language={language} color="textSecondary" style={tw`flex-1`}>
        {text}
      </AppText>
    </View>
  );
}
