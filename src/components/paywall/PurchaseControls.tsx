import { useEffect, useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import type { Offer } from '@/services/types';

import type { Checkout } from './useCheckout';

const SLOW_STORE_THRESHOLD_MS = 3000;

interface PurchaseControlsProps {
  offer: Offer;
  checkout: Checkout;
}

export function PurchaseControls({ offer, checkout }: PurchaseControlsProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { price, isTrialEligible } = offer;
  const { pendingAction, problem } = checkout;

  // The store has already charged, so the next step must not be another purchase.
  if (problem === 'unconfirmed') {
    return (
      <Button variant="accent" label={t('settings.account.restore')} onPress={checkout.restore} />
    );
  }
  return (
    <>
      {pendingAction && <SlowStoreNotice />}
      <Button
        variant="accent"
        label={isTrialEligible ? t('paywall.startTrial') : t('paywall.subscribe', { price })}
        isPending={pendingAction === 'purchase'}
        isDisabled={pendingAction === 'restore'}
        onPress={() => checkout.purchase(isTrialEligible)}
      />
      <AppText variant="caption" color="textSecondary" style={tw`text-center`}>
        {t(isTrialEligible ? 'paywall.trialTerms' : 'paywall.terms', { price })}
      </AppText>
    </>
  );
}

function SlowStoreNotice(): ReactElement | null {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SLOW_STORE_THRESHOLD_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isVisible ? <Notice tone="primary" icon="time" title={t('paywall.slowStore')} /> : null;
}
