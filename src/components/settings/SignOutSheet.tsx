import type { ReactElement } from 'react';

import { Mascot } from '@/components/mascots/Mascot';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { Notice } from '@/components/ui/Notice';
import { useSignOut } from '@/hooks/useAccount';
import { useUnsentAnswerCount } from '@/hooks/useOutbox';
import { useTranslation } from '@/lib/i18n';

export function SignOutSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const unsentAnswerCount = useUnsentAnswerCount();
  return (
    <ConfirmationSheet
      isOpen
      onClose={onClose}
      illustration={<Mascot height={84} color="mint" face="sleep" />}
      title={t('settings.signOut.title')}
      message={t('settings.signOut.message')}
      primaryAction={{
        label: t('settings.account.signOut'),
        isPending: signOut.isPending,
        onPress: () => signOut.mutate(),
      }}
      secondaryAction={{ label: t('common.cancel'), onPress: onClose }}
    >
      {unsentAnswerCount > 0 && (
        <Notice
          tone="warning"
          title={t('settings.signOut.unsentTitle', { count: unsentAnswerCount })}
          message={t('settings.signOut.unsentMessage')}
        />
      )}
    </ConfirmationSheet>
  );
}
