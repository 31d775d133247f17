import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SubscriptionStatusCard } from '@/components/paywall/SubscriptionStatusCard';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useOpenStoreSubscriptions } from '@/hooks/useOpenStoreSubscriptions';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

import { LoadFailureCard } from './LoadFailureCard';

export function SubscriptionSection(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  const { data: entitlement, isPending, refetch } = useEntitlement();

  if (isPending) {
    return (
      <Skeleton>
        <SkeletonBlock style={tw`h-19 rounded-card`} />
      </Skeleton>
    );
  }
  if (!entitlement) {
    return <LoadFailureCard title={t('settings.statusLoadFailed')} onRetry={refetch} />;
  }
  return (
    <SubscriptionStatusCard
      isHero
      entitlement={entitlement}
      onPress={
        entitlement.state === 'grace'
          ? openStoreSubscriptions
          : () => navigation.navigate('Paywall')
      }
    />
  );
}
