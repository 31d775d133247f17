import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface LoadFailureCardProps {
  title: string;
  onRetry: () => void;
}

/** Replaces one part of Settings, so that signing out stays possible without a connection. */
export function LoadFailureCard({ title, onRetry }: LoadFailureCardProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  return (
    <Card style={tw`gap-3`}>
      <View role="alert" style={tw`flex-row items-center gap-3`}>
        <IconTile icon="cloud-offline" tone="warning" />
        <View style={tw`flex-1`}>
          <AppText weight="bold">{title}</AppText>
          <AppText variant="note" color="textSecondary">
            {t('settings.checkConnection')}
          </AppText>
        </View>
      </View>
      <Button variant="tonal" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </Card>
  );
}
