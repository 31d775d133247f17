import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/lib/theme';
import { CARD_SHADOW } from '@/lib/themeTokens';

const VARIANTS = {
  outlined: 'border border-border bg-surface',
  selected: 'border-2 border-primary bg-surface',
  warning: 'bg-accentSubtle',
  primary: 'bg-primarySubtle',
};

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'aria-label'> {
  variant?: keyof typeof VARIANTS;
  hasShadow?: boolean;
  /** Makes the whole card one button. */
  onPress?: () => void;
}

export function Card({
  variant = 'outlined',
  hasShadow = false,
  onPress,
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { tw } = useTheme();
  const cardStyle = [
    tw`rounded-card p-4 ${VARIANTS[variant]}`,
    hasShadow && { boxShadow: CARD_SHADOW },
    style,
  ];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}
