import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import type { useProviderSignIn } from '@/hooks/useSignIn';
import { useTranslation } from '@/lib/i18n';

import { CodeForm } from './CodeForm';

/** The `email_code_required` response, unlike a code request's, states no interval. */
const RESEND_INTERVAL_MS = 30_000;

const getNextResendTime = (): number => Date.now() + RESEND_INTERVAL_MS;

interface LinkingCodeSheetProps {
  providerSignIn: ReturnType<typeof useProviderSignIn>;
}

/** Asks for the e-mailed code that links a provider's identity to an existing account. */
export function LinkingCodeSheet({ providerSignIn }: LinkingCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [resendAvailableAt, setResendAvailableAt] = useState(getNextResendTime);

  function resendCode(): void {
    setResendAvailableAt(getNextResendTime());
    providerSignIn.resendEmailCode();
  }

  return (
    <Sheet isOpen onClose={providerSignIn.reset} title={t('auth.code.title')}>
      <AppText color="textSecondary">{t('auth.code.linking')}</AppText>
      <CodeForm
        error={providerSignIn.error}
        isPending={providerSignIn.pendingProvider !== null}
        resendAvailableAt={resendAvailableAt}
        onSubmit={providerSignIn.submitEmailCode}
        onResend={resendCode}
      />
    </Sheet>
  );
}
