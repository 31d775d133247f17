import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_TIMER_SECONDS, MIN_TIMER_SECONDS } from '@/domain/timerSetting';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import { DURATIONS_MS } from '@/lib/themeTokens';

const SLIDE_DISTANCE = 10;

interface TimerStepperProps {
  seconds: number;
  onChange: (seconds: number) => void;
}

export function TimerStepper({ seconds, onChange }: TimerStepperProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const formatSeconds = (count: number): string => t('settings.study.seconds', { count });
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  function changeSeconds(newSeconds: number): void {
    onChange(newSeconds);
    offset.set(
      withSequence(
        withTiming((newSeconds - seconds) * SLIDE_DISTANCE, { duration: 0 }),
        withTiming(0, { duration: DURATIONS_MS.selection }),
      ),
    );
    AccessibilityInfo.announceForAccessibility(formatSeconds(newSeconds));
  }

  return (
    <View
      role="group"
      aria-label={t('settings.study.perQuestion')}
      style={tw`flex-row items-center rounded-full bg-surfaceMuted`}
    >
      <IconButton
        icon="remove"
        variant="muted"
        haptic="selection"
        label={t('settings.study.decrease')}
        isDisabled={seconds <= MIN_TIMER_SECONDS}
        onPress={() => changeSeconds(seconds - 1)}
      />
      <Animated.View style={slideStyle}>
        <AppText variant="headline" maxFontSizeMultiplier={1.4} style={tw`min-w-9 text-center`}>
          {formatSeconds(seconds)}
        </AppText>
      </Animated.View>
      <IconButton
        icon="add"
        variant="muted"
        haptic="selection"
        label={t('settings.study.increase')}
        isDisabled={seconds >= MAX_TIMER_SECONDS}
        onPress={() => changeSeconds(seconds + 1)}
      />
    </View>
  );
}
