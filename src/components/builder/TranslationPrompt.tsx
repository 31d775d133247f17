import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Question } from '@/api/generated';
import { Mascot } from '@/components/mascots/Mascot';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { useIsCompactScreen } from '@/components/ui/useIsCompactScreen';
import type { Verdict } from '@/domain/quiz';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface TranslationPromptProps {
  question: Question;
  verdict?: Verdict;
}

export function TranslationPrompt({ question, verdict }: TranslationPromptProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();

  if (useIsCompactScreen()) {
    return (
      <Card style={tw`rounded-tile px-3 py-2`}>
        <AppText variant="label" language="ja">
          {question.translationJa}
        </AppText>
      </Card>
    );
  }
  return (
    <View style={tw`gap-4 pb-2 pt-3`}>
      <AppText role="heading" variant="title2">
        {t('builder.instruction')}
      </AppText>
      <View style={tw`flex-row items-center gap-3`}>
        <Mascot
          height={92}
          color="gold"
          face={verdict === 'correct' ? 'joy' : 'open'}
          rotation={-4}
        />
        <Card style={tw`flex-1 items-start gap-2 rounded-bl-md`}>
          <Chip label={question.grammarPoint} language="ja" />
          <AppText variant="headline" language="ja" style={tw`text-[17px] leading-[26px]`}>
            {question.translationJa}
          </AppText>
        </Card>
      </View>
    </View>
  );
}
