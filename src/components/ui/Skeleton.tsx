import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, View, type ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import { CARD_SHADOW, DURATIONS_MS } from '@/lib/themeTokens';

const SPINNER_DELAY_MS = 1000;

/** Pulses a placeholder layout of SkeletonBlocks, and adds a spinner if loading is slow. */
export function Skeleton({ children, style }: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const [isSpinnerVisible, setIsSpinnerVisible] = useState(false);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, { duration: DURATIONS_MS.skeletonPulse / 2 }), 0, true),
    );
    const timeoutId = setTimeout(() => setIsSpinnerVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, [opacity]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-busy
      style={tw`grow overflow-hidden`}
    >
      <Animated.View style={[tw`gap-3`, style, pulseStyle]}>{children}</Animated.View>
      {isSpinnerVisible && (
        <View aria-hidden style={tw`absolute inset-0 max-h-140 items-center justify-center`}>
          <View style={[tw`rounded-full bg-surface p-3`, { boxShadow: CARD_SHADOW }]}>
            <ActivityIndicator testID="skeleton-spinner" color={colors.primary} />
          </View>
        </View>
      )}
    </View>
  );
}

export function SkeletonBlock({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const { tw } = useTheme();
  return <View style={[tw`h-4 rounded-full bg-surfaceMuted`, style]} />;
}
