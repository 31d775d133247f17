import type { ReactElement } from 'react';
import { View } from 'react-native';

import { VerdictSymbol } from '@/components/question/VerdictSymbol';
import { AppText } from '@/components/ui/AppText';
import type { Verdict } from '@/domain/quiz';
import { useTheme } from '@/lib/theme';
import type { ColorToken } from '@/lib/themeTokens';

const SIZES = {
  small: { width: 24, height: 32, symbolSize: 14, text: 'caption' },
  medium: { width: 28, height: 38, symbolSize: 16, text: 'headline' },
  large: { width: 38, height: 50, symbolSize: 22, text: 'title2' },
} as const;

const VERDICT_COLORS: Record<Verdict, { fill: ColorToken; symbol: ColorToken }> = {
  correct: { fill: 'primary', symbol: 'onPrimary' },
  wrong: { fill: 'danger', symbol: 'onDanger' },
  timeout: { fill: 'accent', symbol: 'onAccent' },
};

interface AnswerBubbleProps {
  /** Fills the bubble. Without a verdict the bubble is an outline around `number`. */
  verdict?: Verdict | null;
  number?: number;
  /** Draws the verdict's symbol in an outline, for a choice that was not picked. */
  isOutlined?: boolean;
  size?: keyof typeof SIZES;
}

/** Hidden from screen readers: the enclosing row states the number or the verdict. */
export function AnswerBubble({
  verdict,
  number,
  isOutlined = false,
  size = 'small',
}: AnswerBubbleProps): ReactElement {
  const { tw } = useTheme();
  const { width, height, symbolSize, text } = SIZES[size];
  const filledColors = verdict && !isOutlined ? VERDICT_COLORS[verdict] : null;
  return (
    <View
      aria-hidden
      style={[
        tw`max-w-full items-center justify-center rounded-full`,
        filledColors ? tw`bg-${filledColors.fill}` : tw`border border-borderStrong`,
        { width, height },
      ]}
    >
      {verdict ? (
        <VerdictSymbol
          verdict={verdict}
          size={filledColors ? symbolSize : symbolSize - 3}
          color={filledColors?.symbol ?? 'textSecondary'}
        />
      ) : (
        <AppText
          variant={text}
          weight="bold"
          color="textSecondary"
          isNumeric
          allowFontScaling={false}
        >
          {number}
        </AppText>
      )}
    </View>
  );
}
