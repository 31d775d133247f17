import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { playHaptic, type HapticType } from '@/lib/haptics';
import { useTheme } from '@/lib/theme';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  haptic?: HapticType;
  style?: StyleProp<ViewStyle>;
}

/** A flat control: a 44-point target that dims while pressed. */
export function Touchable({
  onPress,
  haptic = 'press',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { tw } = useTheme();

  function handlePress(): void {
    playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      style={({ pressed }) => [tw`min-h-11 min-w-11`, style, pressed && tw`opacity-60`]}
      {...pressableProps}
    />
  );
}
