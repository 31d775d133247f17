import type { ReactElement } from 'react';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { BLANK, fillBlank, splitDialogue, splitWords } from '@/domain/sentence';
import { useTheme } from '@/lib/theme';
import { TEXT_VARIANTS } from '@/lib/themeTokens';

const WORD_GAP_EM = 0.28;

const BLANK_SIZES = {
  question: 'h-8.5 w-21.5 rounded-[10px] border-2',
  sentence: 'h-7 w-19 rounded-[10px] border-2',
  sentenceSmall: 'h-6 w-16 rounded-lg border-2',
  headline: 'h-5 w-13 rounded-md border-[1.5px]',
  body: 'h-4.5 w-10 rounded-md border',
};

interface SentenceTextProps {
  /** An English sentence with one blank. */
  sentence: string;
  /** Fills the blank. */
  answer?: string;
  answerStyle?: 'tinted' | 'underlined';
  variant: keyof typeof BLANK_SIZES;
  isOnHero?: boolean;
  isCentered?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The sentence as a screen reader speaks it, in the English voice whatever the UI language. */
export function getSpokenSentence(sentence: string, answer = 'blank'): string {
  return fillBlank(sentence, answer);
}

export function SentenceText({
  sentence,
  answer,
  answerStyle = 'tinted',
  variant: requestedVariant,
  isOnHero = false,
  isCentered = false,
  style,
}: SentenceTextProps): ReactElement {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowScreen();
  const variant = isNarrow && requestedVariant === 'sentence' ? 'sentenceSmall' : requestedVariant;
  const color = isOnHero ? 'onHero' : 'textPrimary';
  const textProps = { variant, color, weight: 'bold', language: 'en' } as const;
  const answerTextProps = { ...textProps, color: isOnHero ? 'accent' : 'primaryText' } as const;

  function renderBlank(): ReactElement {
    if (answer !== undefined) {
      return (
        <View style={tw`shrink rounded-[10px] border-b-2 border-primary bg-primarySubtle px-1.5`}>
          <AppText {...answerTextProps} style={tw`-my-px`}>
            {answer}
          </AppText>
        </View>
      );
    }
    const surfaceColors =
      variant === 'body' ? 'border-borderStrong' : 'border-primary bg-primarySubtle';
    const blankColors = isOnHero ? 'border-accent bg-heroOverlay' : surfaceColors;
    return <View style={tw`border-dashed ${BLANK_SIZES[variant]} ${blankColors}`} />;
  }

  function renderWord(word: string, index: number): ReactElement {
    const [prefix, suffix] = word.split(BLANK);
    if (suffix === undefined) {
      return (
        <AppText key={index} {...textProps}>
          {word}
        </AppText>
      );
    }
    return (
      <View key={index} style={tw`max-w-full flex-row items-center`}>
        <AppText {...textProps}>{prefix}</AppText>
        {renderBlank()}
        <AppText {...textProps} style={tw`self-end`}>
          {suffix}
        </AppText>
      </View>
    );
  }

  function renderLine(line: string, index: number): ReactElement {
    const words = splitWords(line).map(renderWord);
    const rowStyle = [
      tw.style('max-w-full flex-row flex-wrap items-center', { 'justify-center': isCentered }),
      { columnGap: TEXT_VARIANTS[variant].fontSize * fontScale * WORD_GAP_EM },
    ];
    return (
      <View key={index} aria-hidden style={rowStyle}>
        {words.slice(0, -2)}
        {/* The last two words wrap together, so that no word is left alone on the last line. */}
        <View style={rowStyle}>{words.slice(-2)}</View>
      </View>
    );
  }

  const [textBeforeBlank, textAfterBlank] = sentence.split(BLANK);
  return (
    <View
      accessible
      role="group"
      aria-label={getSpokenSentence(sentence, answer)}
      accessibilityLanguage="en"
      style={style}
    >
      {answer !== undefined && answerStyle === 'underlined' ? (
        <AppText {...textProps} style={isCentered && tw`text-center`}>
          {textBeforeBlank}
          <AppText {...answerTextProps} style={tw`underline`}>
            {answer}
          </AppText>
          {textAfterBlank}
        </AppText>
      ) : (
        splitDialogue(sentence).map(renderLine)
      )}
    </View>
  );
}
