import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsCompactScreen } from '@/components/ui/useIsCompactScreen';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function WelcomeHeadline(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const isCompact = useIsCompactScreen();
  return (
    <View style={tw`grow justify-center gap-1`}>
      <AppText
        role="heading"
        variant={isCompact ? 'title2' : 'title1'}
        style={tw.style('text-center', { 'text-[26px] leading-[34px]': !isCompact })}
      >
        {t('auth.welcome.title')}
      </AppText>
      <AppText variant={isCompact ? 'note' : 'body'} color="textSecondary" style={tw`text-center`}>
        {t('auth.welcome.subtitle')}
      </AppText>
    </View>
  );
}
