import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { AnswerBubble } from '@/components/question/AnswerBubble';
import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { Verdict } from '@/domain/quiz';
import { playHaptic, type HapticType } from '@/lib/haptics';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import { DURATIONS_MS, TONES } from '@/lib/themeTokens';

export const VERDICT_TONES = {
  correct: TONES.primary,
  wrong: TONES.danger,
  timeout: TONES.warning,
};

const VERDICT_HAPTICS: Record<Verdict, HapticType> = {
  correct: 'success',
  wrong: 'error',
  timeout: 'warning',
};

const SHAKE_OFFSETS = [-6, 6, -6, 0];
const SHAKE_TIMING = { duration: DURATIONS_MS.shake / SHAKE_OFFSETS.length };

interface VerdictHeadingProps {
  verdict: Verdict;
  detail?: string;
  /** An earlier answer's verdict has no motion, haptic or announcement. */
  isPast?: boolean;
}

export function VerdictHeading({
  verdict,
  detail,
  isPast = false,
}: VerdictHeadingProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const title = t(`quiz.verdict.${verdict}`);
  const color = VERDICT_TONES[verdict].foreground;
  const scale = useSharedValue(verdict === 'correct' && !isPast ? 0.6 : 1);
  const offset = useSharedValue(0);
  const bubbleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }, { translateX: offset.get() }],
  }));
  useAnnouncement(isPast ? undefined : title);

  useEffect(() => {
    if (isPast) return;
    playHaptic(VERDICT_HAPTICS[verdict]);
    if (verdict === 'correct') scale.set(withSpring(1, { duration: 300, dampingRatio: 0.45 }));
    if (verdict === 'wrong') {
      offset.set(withSequence(...SHAKE_OFFSETS.map((value) => withTiming(value, SHAKE_TIMING))));
    }
  }, [isPast, offset, scale, verdict]);

  return (
    <View style={tw`flex-1 flex-row items-center gap-3`}>
      <Animated.View style={bubbleStyle}>
        <AnswerBubble verdict={verdict} size="large" />
      </Animated.View>
      <View style={tw`flex-1`}>
        <AppText
          role="heading"
          variant="title1"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {detail && (
          <AppText variant="caption" weight="bold" color={color}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}
