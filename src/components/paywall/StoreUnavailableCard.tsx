import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function StoreUnavailableCard(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Card style={tw`flex-row items-center gap-3`}>
      <IconTile icon="storefront" tone="warning" size="large" />
      <View role="alert" style={tw`flex-1 gap-0.5`}>
        <AppText variant="headline">{t('paywall.unavailable.title')}</AppText>
        <AppText variant="note" color="textSecondary">
          {t('paywall.unavailable.message')}
        </AppText>
      </View>
    </Card>
  );
}
