import type { ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconTile } from '@/components/ui/IconTile';
import { Notice } from '@/components/ui/Notice';
import { useDeleteAccount } from '@/hooks/useAccount';
import { useOpenStoreSubscriptions } from '@/hooks/useOpenStoreSubscriptions';
import { useTranslation } from '@/lib/i18n';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const deletion = useDeleteAccount();
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      illustration={<IconTile icon="trash" tone="danger" size="large" />}
      title={t('settings.deletion.title')}
      message={t('settings.deletion.message')}
      primaryAction={{
        variant: 'danger',
        label: t('settings.account.delete'),
        isPending: deletion.isPending,
        onPress: () => deletion.mutate(),
      }}
      secondaryAction={{ label: t('common.cancel'), onPress: onClose }}
    >
      <Notice
        tone="warning"
        title={t('settings.deletion.storeTitle')}
        message={t('settings.deletion.storeMessage')}
        link={{ label: t('settings.deletion.openStore'), onPress: openStoreSubscriptions }}
      />
      {deletion.isError && (
        <Notice
          tone="danger"
          title={t('settings.deletion.failed')}
          message={t('settings.checkConnection')}
        />
      )}
    </ConfirmationSheet>
  );
}
