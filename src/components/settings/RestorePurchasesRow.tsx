import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { PurchaseProblemNotice } from '@/components/paywall/PurchaseProblemNotice';
import { useCheckout } from '@/components/paywall/useCheckout';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function RestorePurchasesRow(): ReactElement {
  const { tw, colors } = useTheme();
  const { t } = useTranslation();
  const [isRestored, setIsRestored] = useState(false);
  const { pendingAction, problem, restore } = useCheckout(() => setIsRestored(true));
  const successTitle = isRestored ? t('settings.account.restored') : undefined;
  useAnnouncement(successTitle);

  function restorePurchases(): void {
    setIsRestored(false);
    restore();
  }

  return (
    <View>
      <ListRow
        icon="receipt"
        title={t('settings.account.restore')}
        trailing={pendingAction && <ActivityIndicator aria-hidden color={colors.primary} />}
        isDisabled={pendingAction !== null}
        onPress={restorePurchases}
      />
      {problem && <PurchaseProblemNotice problem={problem} style={tw`rounded-none`} />}
      {successTitle && (
        <Notice tone="primary" icon="lock-open" title={successTitle} style={tw`rounded-none`} />
      )}
    </View>
  );
}
