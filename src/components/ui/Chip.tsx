import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { Locale } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import { TONES, type Tone } from '@/lib/themeTokens';

interface ChipProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  language?: Locale;
  style?: StyleProp<ViewStyle>;
}

export function Chip({ label, tone = 'neutral', icon, language, style }: ChipProps): ReactElement {
  const { tw } = useTheme();
  const { background, foreground } = TONES[tone];
  const isOnHero = tone === 'hero';
  return (
    <View
      style={[
        tw`max-w-full flex-row items-center gap-1 rounded-tile px-2.5 py-0.5 bg-${background}`,
        isOnHero ? tw`min-h-7` : tw`min-h-6`,
        style,
      ]}
    >
      {icon && <Icon name={icon} size={14} color={isOnHero ? 'accent' : foreground} />}
      <AppText
        variant={isOnHero ? 'note' : 'caption'}
        weight="bold"
        color={foreground}
        language={language}
        style={tw`shrink`}
      >
        {label}
      </AppText>
    </View>
  );
}
