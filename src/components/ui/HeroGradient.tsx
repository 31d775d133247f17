import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useTheme } from '@/lib/theme';

export function HeroGradient(props: Pick<ViewProps, 'children' | 'style'>): ReactElement {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      start={{ x: 0.3, y: 0 }}
      end={{ x: 0.7, y: 1 }}
      {...props}
    />
  );
}
