import type { ReactElement } from 'react';

import { PaywallHero } from '@/components/paywall/PaywallHero';
import { PaywallLayout } from '@/components/paywall/PaywallLayout';
import { PriceCard, PriceCardSkeleton } from '@/components/paywall/PriceCard';
import { PurchaseControls } from '@/components/paywall/PurchaseControls';
import { PurchaseProblemNotice } from '@/components/paywall/PurchaseProblemNotice';
import { StoreUnavailableCard } from '@/components/paywall/StoreUnavailableCard';
import { SubscriptionStatusCard } from '@/components/paywall/SubscriptionStatusCard';
import { useCheckout } from '@/components/paywall/useCheckout';
import { Button } from '@/components/ui/Button';
import { grantsAccess } from '@/domain/entitlement';
import { useOffer } from '@/hooks/useBilling';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useOpenStoreSubscriptions } from '@/hooks/useOpenStoreSubscriptions';
import { useTranslation } from '@/lib/i18n';
import type { RootScreenProps } from '@/navigation/types';

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const entitlementQuery = useEntitlement();
  const { data: entitlement } = entitlementQuery;
  const offerQuery = useOffer();
  const checkout = useCheckout(navigation.goBack);
  const openStoreSubscriptions = useOpenStoreSubscriptions();

  if (entitlement && grantsAccess(entitlement)) {
    return (
      <PaywallLayout
        hero={<PaywallHero onClose={navigation.goBack} />}
        card={<SubscriptionStatusCard entitlement={entitlement} />}
      >
        <Button label={t('paywall.continue')} onPress={navigation.goBack} />
        <Button variant="secondary" label={t('paywall.manage')} onPress={openStoreSubscriptions} />
      </PaywallLayout>
    );
  }

  const restoreButton = (
    <Button
      variant="textOnHero"
      label={t('paywall.restore')}
      isPending={checkout.pendingAction === 'restore'}
      isLocked={checkout.pendingAction === 'purchase'}
      onPress={checkout.restore}
    />
  );
  const hero = <PaywallHero onClose={navigation.goBack} action={restoreButton} />;
  const problemNotice = checkout.problem && <PurchaseProblemNotice problem={checkout.problem} />;

  // Trial eligibility depends on the entitlement as well as on the store.
  if (offerQuery.isPending || entitlementQuery.isPending) {
    return (
      <PaywallLayout hero={hero} card={<PriceCardSkeleton />}>
        {problemNotice}
        <Button label={t('paywall.loadingPrice')} isDisabled onPress={offerQuery.refetch} />
      </PaywallLayout>
    );
  }
  if (offerQuery.isError || !entitlement) {
    return (
      <PaywallLayout hero={hero} card={<StoreUnavailableCard />}>
        {problemNotice}
        <Button label={t('paywall.continue')} onPress={navigation.goBack} />
        <Button
          variant="secondary"
          icon="refresh"
          label={t('common.retry')}
          isPending={offerQuery.isFetching}
          onPress={() => [offerQuery, entitlementQuery].forEach((query) => query.refetch())}
        />
      </PaywallLayout>
    );
  }
  return (
    <PaywallLayout hero={hero} card={<PriceCard offer={offerQuery.data} />}>
      {problemNotice}
      <PurchaseControls offer={offerQuery.data} checkout={checkout} />
    </PaywallLayout>
  );
}
