import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MascotTrio } from '@/components/mascots/MascotTrio';
import { AnswerBubble } from '@/components/question/AnswerBubble';
import { SentenceText } from '@/components/question/SentenceText';
import { AppText } from '@/components/ui/AppText';
import { HeroHeader } from '@/components/ui/HeroHeader';
import { useIsCompactScreen } from '@/components/ui/useIsCompactScreen';
import { useTheme } from '@/lib/theme';
import { CARD_SHADOW } from '@/lib/themeTokens';

const SAMPLE_SENTENCE = 'Practice ___ perfect.';
const SAMPLE_CHOICES = ['make', 'making', 'makes'];
const SAMPLE_ANSWER = 'makes';

export function WelcomeHero(): ReactElement {
  const { tw } = useTheme();
  const isCompact = useIsCompactScreen();
  return (
    <HeroHeader style={isCompact ? tw`pb-4` : tw`pb-9`}>
      <View style={tw.style('items-center', { 'pt-4': !isCompact })}>
        <AppText
          role="heading"
          variant={isCompact ? 'title1' : 'display'}
          color="onHero"
          language="en"
          allowFontScaling={false}
        >
          Santaku
        </AppText>
        <AppText
          variant="label"
          color="onHeroSecondary"
          language="ja"
          style={tw`pl-1.5 tracking-[6px]`}
        >
          三択英文法
        </AppText>
        <MascotTrio
          hasPencil
          width={isCompact ? 164 : 304}
          style={isCompact ? tw`ml-3 mt-1` : tw`ml-5 mt-5`}
        />
        <View
          style={[
            tw`w-full max-w-82 items-center gap-3 rounded-hero bg-surface px-4`,
            isCompact ? tw`py-3` : tw`py-4`,
            { boxShadow: CARD_SHADOW },
          ]}
        >
          <SentenceText
            sentence={SAMPLE_SENTENCE}
            answer={SAMPLE_ANSWER}
            variant="sentence"
            isCentered
          />
          {!isCompact && <SampleChoices />}
        </View>
      </View>
    </HeroHeader>
  );
}

function SampleChoices(): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={tw`w-full flex-row gap-2`}>
      {SAMPLE_CHOICES.map((choice, index) => {
        const isCorrect = choice === SAMPLE_ANSWER;
        return (
          <View
            key={choice}
            style={tw.style(
              'grow flex-row items-center justify-center gap-1 rounded-tile border-2 py-1',
              isCorrect ? 'border-primary bg-primarySubtle' : 'border-border',
            )}
          >
            <View style={{ transform: [{ scale: 0.8 }] }}>
              <AnswerBubble number={index + 1} verdict={isCorrect ? 'correct' : null} />
            </View>
            <AppText
              variant="label"
              color={isCorrect ? 'primaryText' : 'textPrimary'}
              language="en"
              allowFontScaling={false}
            >
              {choice}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
