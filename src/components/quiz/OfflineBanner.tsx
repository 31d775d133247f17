import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function OfflineBanner(): ReactElement | null {
  const { tw } = useTheme();
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View
      role="status"
      aria-live="polite"
      style={tw`flex-row items-center gap-2 rounded-tile bg-accentSubtle px-3 py-2.5`}
    >
      <Icon name="cloud-offline" size={18} color="accentText" />
      <AppText variant="note" weight="bold" color="accentText" style={tw`flex-1`}>
        {t('quiz.offline')}
      </AppText>
    </View>
  );
}
