import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { Locale } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import { DURATIONS_MS } from '@/lib/themeTokens';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; language?: Locale }[];
  value: Value;
  onValueChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onValueChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const { tw } = useTheme();
  const segmentPercent = 100 / options.length;
  const offsetPercent = options.findIndex((option) => option.value === value) * segmentPercent;
  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(`${offsetPercent}%` as const, { duration: DURATIONS_MS.selection }),
  }));

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[tw`flex-row rounded-hero bg-surfaceMuted`, style]}
    >
      <Animated.View
        style={[
          tw`absolute inset-y-0 rounded-hero border-2 border-primary bg-surface`,
          { width: `${segmentPercent}%` },
          indicatorStyle,
        ]}
      />
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          accessibilityLanguage={option.language}
          haptic="selection"
          onPress={() => onValueChange(option.value)}
          style={tw`flex-1 justify-center p-1`}
        >
          <AppText
            variant="label"
            maxFontSizeMultiplier={1.5}
            language={option.language}
            color={option.value === value ? 'primaryText' : 'textSecondary'}
            style={tw`text-center`}
          >
            {option.label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
