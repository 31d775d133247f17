import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Touchable } from '@/components/ui/Touchable';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { useTheme } from '@/lib/theme';
import type { Tone } from '@/lib/themeTokens';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A value or a control at the end of the row. */
  trailing?: ReactNode;
  /** Makes the row a button with a chevron, or a link if `isExternal`. */
  onPress?: () => void;
  isExternal?: boolean;
  isDisabled?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone = 'primary',
  trailing,
  onPress,
  isExternal = false,
  isDisabled = false,
}: ListRowProps): ReactElement {
  const { tw } = useTheme();
  const isLargeText = useIsLargeText();
  const rowStyle = tw.style('min-h-14 flex-row items-center gap-x-3 px-3.5 py-1.5', {
    'flex-wrap': isLargeText,
  });
  const content = (
    <>
      {icon && !isLargeText && <IconTile icon={icon} tone={tone} size="small" />}
      <View style={tw.style('flex-1', { 'min-w-40': isLargeText })}>
        <AppText weight="bold" color={tone === 'danger' ? 'dangerText' : 'textPrimary'}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      role={isExternal ? 'link' : 'button'}
      onPress={onPress}
      disabled={isDisabled}
      style={rowStyle}
    >
      {content}
      <Icon name={isExternal ? 'open-outline' : 'chevron-forward'} size={18} color="borderStrong" />
    </Touchable>
  );
}
