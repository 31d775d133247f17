import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { getErrorCode } from '@/api/errors';
import {
  requestEmailCode,
  signInWithProvider,
  verifyEmailCode,
  type EmailCodeSent,
  type Session,
} from '@/api/generated';
import { useTranslation } from '@/lib/i18n';
import { getDeviceTimezone } from '@/lib/timezone';
import { useServices } from '@/services/context';
import type { IdentityCredential, IdentityProvider } from '@/services/types';
import { startSession } from '@/store/auth';

export function useRequestEmailCode(): UseMutationResult<EmailCodeSent, Error, string> {
  const { locale } = useTranslation();
  return useMutation({
    mutationFn: async (email) => (await requestEmailCode({ body: { email, locale } })).data,
  });
}

interface EmailCredential {
  email: string;
  code: string;
}

export function useVerifyEmailCode(): UseMutationResult<Session, Error, EmailCredential> {
  const { locale } = useTranslation();
  return useMutation({
    mutationFn: async (credential) => {
      const body = { ...credential, locale, timezone: getDeviceTimezone() };
      return (await verifyEmailCode({ body })).data;
    },
    onSuccess: startSession,
  });
}

interface ProviderSignIn {
  providers: readonly IdentityProvider[];
  signIn: (provider: IdentityProvider) => void;
  /** The provider whose request is running. */
  pendingProvider: IdentityProvider | null;
  error: Error | null;
  /** True when the server has e-mailed a code that must confirm the provider's address. */
  needsEmailCode: boolean;
  submitEmailCode: (code: string) => void;
  resendEmailCode: () => void;
  reset: () => void;
}

export function useProviderSignIn(): ProviderSignIn {
  const { identity } = useServices();
  const { locale } = useTranslation();
  const [unconfirmedCredential, setUnconfirmedCredential] = useState<IdentityCredential | null>(
    null,
  );

  const mutation = useMutation({
    mutationFn: async (request: { provider: IdentityProvider; emailCode?: string }) => {
      const credential = unconfirmedCredential ?? (await identity.signIn(request.provider));
      if (!credential) {
        return;
      }
      const body = { ...credential, ...request, locale, timezone: getDeviceTimezone() };
      try {
        startSession((await signInWithProvider({ body })).data);
      } catch (error) {
        if (getErrorCode(error) !== 'email_code_required') {
          throw error;
        }
        setUnconfirmedCredential(credential);
      }
    },
  });

  function repeatRequest(emailCode?: string): void {
    if (unconfirmedCredential) {
      mutation.mutate({ provider: unconfirmedCredential.provider, emailCode });
    }
  }

  return {
    providers: identity.providers,
    signIn: (provider) => mutation.mutate({ provider }),
    pendingProvider: mutation.isPending ? mutation.variables.provider : null,
    error: mutation.error,
    needsEmailCode: unconfirmedCredential !== null,
    submitEmailCode: repeatRequest,
    resendEmailCode: () => repeatRequest(),
    reset: () => {
      setUnconfirmedCredential(null);
      mutation.reset();
    },
  };
}
