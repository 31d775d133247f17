import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { useTheme } from '@/lib/theme';
import { TONES, type ColorToken, type Tone } from '@/lib/themeTokens';

const SIZES = {
  small: { className: 'h-8 w-8 rounded-[10px]', iconSize: 18 },
  medium: { className: 'h-10 w-10 rounded-xl', iconSize: 22 },
  large: { className: 'h-13 w-13 rounded-tile', iconSize: 28 },
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
  iconColor?: ColorToken;
}

export function IconTile({
  icon,
  tone = 'primary',
  size = 'medium',
  iconColor = TONES[tone].foreground,
}: IconTileProps): ReactElement {
  const { tw } = useTheme();
  const { className, iconSize } = SIZES[size];
  return (
    <View style={tw`items-center justify-center ${className} bg-${TONES[tone].background}`}>
      <Icon name={icon} size={iconSize} color={iconColor} />
    </View>
  );
}
