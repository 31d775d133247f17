import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { HapticType } from '@/lib/haptics';
import { useTheme } from '@/lib/theme';
import type { ColorToken } from '@/lib/themeTokens';

const VARIANTS = {
  outlined: { className: 'bg-surface border border-border', color: 'textPrimary' },
  plain: { className: 'bg-transparent', color: 'textSecondary' },
  primary: { className: 'bg-primary', color: 'onPrimary' },
  muted: { className: 'bg-surfaceMuted', color: 'textSecondary' },
  hero: { className: 'bg-heroOverlay', color: 'onHero' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  haptic?: HapticType;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  haptic,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { tw } = useTheme();
  const { className, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      haptic={haptic}
      disabled={isDisabled}
      style={tw.style('h-11 w-11 items-center justify-center rounded-full', className, {
        'opacity-40': isDisabled,
      })}
    >
      <Icon name={icon} size={variant === 'plain' ? 26 : 22} color={color} />
    </Touchable>
  );
}
