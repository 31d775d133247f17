import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Mascot } from '@/components/mascots/Mascot';
import { VERDICT_TONES, VerdictHeading } from '@/components/quiz/VerdictHeading';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useTheme } from '@/lib/theme';

const MASCOTS = {
  correct: { color: 'gold', face: 'joy', hasSparkles: true, rotation: 6 },
  wrong: { color: 'gold', face: 'smile', hasPencil: true, rotation: -5 },
  timeout: { color: 'mint', face: 'worried', rotation: -4 },
} as const;

/** The tinted top of an explanation. The next card overlaps it and hides the mascot's feet. */
export function VerdictBanner(props: ComponentProps<typeof VerdictHeading>): ReactElement {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const { background } = VERDICT_TONES[props.verdict];
  return (
    <View style={tw`-mx-5 -mb-17 flex-row px-5 pb-14 bg-${background}`}>
      {/* Fills the area that iOS reveals when the scroll view bounces. */}
      <View style={tw`absolute inset-x-0 -top-200 h-200 bg-${background}`} />
      <View style={tw`flex-1 flex-row pb-3.5 pt-2`}>
        <VerdictHeading {...props} />
      </View>
      {!isLargeText && (
        <Mascot
          {...MASCOTS[props.verdict]}
          height={84}
          style={tw`-mb-5 self-end ${props.verdict === 'timeout' ? 'mr-5' : '-mr-1'}`}
        />
      )}
    </View>
  );
}
