import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { playHaptic, type HapticType } from '@/lib/haptics';
import { useTheme } from '@/lib/theme';
import { DURATIONS_MS, type ColorToken } from '@/lib/themeTokens';

const EDGE_HEIGHT = 4;

interface RaisedPressableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  edgeColor: ColorToken;
  borderRadius: number;
  haptic?: HapticType;
  style?: StyleProp<ViewStyle>;
  faceStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A control whose face moves down onto its solid bottom edge while pressed. */
export function RaisedPressable({
  onPress,
  edgeColor,
  borderRadius,
  haptic = 'press',
  style,
  faceStyle,
  children,
  ...pressableProps
}: RaisedPressableProps): ReactElement {
  const { tw } = useTheme();
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  function moveFace(targetOffset: number): void {
    offset.set(withTiming(targetOffset, { duration: DURATIONS_MS.press }));
  }

  function handlePress(): void {
    playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      onPressIn={() => moveFace(EDGE_HEIGHT)}
      onPressOut={() => moveFace(0)}
      style={[{ paddingBottom: EDGE_HEIGHT, borderRadius }, style]}
      {...pressableProps}
    >
      <View style={[tw`absolute inset-0 bg-${edgeColor}`, { top: EDGE_HEIGHT, borderRadius }]} />
      <Animated.View style={[tw`grow`, { borderRadius }, faceStyle, offsetStyle]}>
        {children}
      </Animated.View>
    </Pressable>
  );
}
