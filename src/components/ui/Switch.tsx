import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/lib/theme';
import { DURATIONS_MS } from '@/lib/themeTokens';

const THUMB_TRAVEL = 20;

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  isLabelVisible?: boolean;
}

export function Switch({
  label,
  value,
  onValueChange,
  isLabelVisible = false,
}: SwitchProps): ReactElement {
  const { tw } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: DURATIONS_MS.selection }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      haptic="selection"
      onPress={() => onValueChange(!value)}
      style={tw`shrink flex-row items-center gap-2`}
    >
      <View style={tw`w-12.5 rounded-full p-[3px] ${value ? 'bg-primary' : 'bg-borderStrong'}`}>
        <Animated.View style={[tw`h-6 w-6 rounded-full bg-onPrimary`, thumbStyle]} />
      </View>
      {isLabelVisible && (
        <AppText variant="label" style={tw`shrink`}>
          {label}
        </AppText>
      )}
    </Touchable>
  );
}
