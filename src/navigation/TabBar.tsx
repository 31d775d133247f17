import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useReviewCount } from '@/hooks/useReview';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

import type { TabParamList } from './types';

const ICONS = {
  Home: 'home',
  Review: 'bookmarks',
  Progress: 'stats-chart',
  Settings: 'settings',
} as const;

const MIN_BOTTOM_PADDING = 6;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { tw } = useTheme();
  const reviewCount = useReviewCount();

  function selectTab({ key, name }: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        tw`flex-row border-t border-border bg-surface px-3`,
        { paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) },
      ]}
    >
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as keyof TabParamList}
          isSelected={index === state.index}
          badgeCount={route.name === 'Review' ? reviewCount : 0}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

interface TabProps {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
}

function Tab({ name, isSelected, badgeCount, onPress }: TabProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const title = t(`study.tabs.${name}`);
  const color = isSelected ? 'primaryText' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={
        badgeCount > 0 ? `${title}, ${t('study.storedCount', { count: badgeCount })}` : title
      }
      aria-selected={isSelected}
      haptic="selection"
      onPress={onPress}
      style={tw`flex-1 items-center gap-0.5 pt-1.5`}
    >
      <View style={tw`h-7.5 w-14 items-center justify-center`}>
        {isSelected && <View style={tw`absolute inset-0 rounded-full bg-primarySubtle`} />}
        <Icon name={isSelected ? ICONS[name] : `${ICONS[name]}-outline`} size={22} color={color} />
        {badgeCount > 0 && <CountBadge count={badgeCount} style={tw`absolute -top-1 left-9`} />}
      </View>
      <AppText variant="caption" weight="bold" color={color} maxFontSizeMultiplier={1.3}>
        {title}
      </AppText>
    </Touchable>
  );
}
