import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useSession } from '@/hooks/useSession';
import { useTranslation } from '@/lib/i18n';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { RestorePurchasesRow } from './RestorePurchasesRow';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const { email } = useSession().user;
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ListGroup title={t('settings.account.title')}>
        {/* The key discards the row's outcome, which a purchase elsewhere could contradict. */}
        <RestorePurchasesRow key={String(isFocused)} />
        <ListRow
          icon="log-out"
          title={t('settings.account.signOut')}
          subtitle={email ?? undefined}
          onPress={() => setOpenSheet('signOut')}
        />
        <ListRow
          icon="trash"
          tone="danger"
          title={t('settings.account.delete')}
          onPress={() => setOpenSheet('deletion')}
        />
      </ListGroup>
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deletion' && <DeleteAccountSheet onClose={closeSheet} />}
    </>
  );
}
