import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/lib/theme';
import type { ColorToken } from '@/lib/themeTokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  height?: number;
  color?: ColorToken;
  trackColor?: ColorToken;
  style?: StyleProp<ViewStyle>;
}

/** Hidden from screen readers: the adjacent text states the value. */
export function ProgressBar({
  fraction,
  height = 6,
  color = 'primary',
  trackColor = 'surfaceMuted',
  style,
}: ProgressBarProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View aria-hidden style={[tw`overflow-hidden rounded-full bg-${trackColor}`, style]}>
      <View style={[tw`rounded-full bg-${color}`, { height, width: `${fraction * 100}%` }]} />
    </View>
  );
}
