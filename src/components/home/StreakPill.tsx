import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function StreakPill({ dayCount }: { dayCount: number }): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('study.streak', { count: dayCount })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Progress' })}
      style={tw`flex-row items-center gap-1 rounded-full border border-border bg-surface pl-2.5 pr-3.5`}
    >
      <Icon name="flame" color={dayCount > 0 ? 'streak' : 'borderStrong'} />
      <AppText variant="title2" isNumeric maxFontSizeMultiplier={1.3}>
        {dayCount}
        <AppText variant="caption" weight="bold" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {` ${t('home.dayUnit', { count: dayCount })}`}
        </AppText>
      </AppText>
    </Touchable>
  );
}
