import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { TextLink } from '@/components/ui/TextLink';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useTheme } from '@/lib/theme';
import { TONES } from '@/lib/themeTokens';

const DEFAULT_ICONS = {
  primary: 'information-circle',
  warning: 'warning',
  danger: 'alert-circle',
} satisfies Record<string, IconName>;

interface NoticeProps {
  tone: keyof typeof DEFAULT_ICONS;
  title: string;
  message?: string;
  icon?: IconName;
  link?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  tone,
  title,
  message,
  icon = DEFAULT_ICONS[tone],
  link,
  style,
}: NoticeProps): ReactElement {
  const { tw } = useTheme();
  const { background, foreground } = TONES[tone];
  useAnnouncement(tone === 'danger' ? title : undefined);

  return (
    <View
      role="alert"
      style={[
        tw`flex-row gap-2.5 rounded-tile px-3.5 py-3 bg-${background}`,
        link && tw`pb-0.5`,
        style,
      ]}
    >
      <Icon name={icon} color={foreground} />
      <View style={tw`flex-1 items-start gap-0.5`}>
        <AppText variant="label" color={foreground}>
          {title}
        </AppText>
        {message && (
          <AppText variant="note" color={foreground}>
            {message}
          </AppText>
        )}
        {link && <TextLink {...link} />}
      </View>
    </View>
  );
}
