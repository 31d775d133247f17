import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/lib/theme';

const SECONDARY_COLORS = {
  outlined: 'textSecondary',
  primary: 'primaryText',
  warning: 'accentText',
} as const;

interface LinkCardProps {
  leading: ReactNode;
  title: string;
  subtitle: string;
  variant?: keyof typeof SECONDARY_COLORS;
  isPending?: boolean;
  onPress: () => void;
}

export function LinkCard({
  leading,
  title,
  subtitle,
  variant = 'outlined',
  isPending = false,
  onPress,
}: LinkCardProps): ReactElement {
  const { tw, colors } = useTheme();
  const secondaryColor = SECONDARY_COLORS[variant];
  return (
    <Card
      variant={variant}
      aria-label={`${title}, ${subtitle}`}
      onPress={onPress}
      style={tw`min-h-17 flex-row items-center gap-3 p-3`}
    >
      {leading}
      <View style={tw`flex-1`}>
        <AppText variant="headline">{title}</AppText>
        <AppText variant="caption" color={secondaryColor}>
          {subtitle}
        </AppText>
      </View>
      {isPending ? (
        <ActivityIndicator aria-hidden color={colors.primary} />
      ) : (
        <Icon name="chevron-forward" size={18} color={secondaryColor} />
      )}
    </Card>
  );
}
