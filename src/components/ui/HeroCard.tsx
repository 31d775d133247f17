import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { HeroGradient } from '@/components/ui/HeroGradient';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/lib/theme';

interface HeroCardProps extends Pick<ViewProps, 'children' | 'style' | 'aria-label'> {
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function HeroCard({
  children,
  style,
  onPress,
  'aria-label': ariaLabel,
}: HeroCardProps): ReactElement {
  const { tw } = useTheme();
  const card = (
    <HeroGradient style={[tw`overflow-hidden rounded-hero p-5`, style]}>{children}</HeroGradient>
  );
  return onPress ? (
    <Touchable aria-label={ariaLabel} onPress={onPress}>
      {card}
    </Touchable>
  ) : (
    card
  );
}
