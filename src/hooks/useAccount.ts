import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { deleteAccount, signOut } from '@/api/generated';
import { useServices } from '@/services/context';
import { endSession } from '@/store/auth';
import { clearOutbox } from '@/store/outbox';

import { useSession } from './useSession';

/** Also succeeds offline. Unsent answers stay in the outbox for the account's next sign-in. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  const { push, reportError } = useServices();
  return useMutation({
    mutationFn: async () => {
      try {
        await signOut();
      } catch {
        // The server still has the device token, so invalidate it at the push service.
        push.unregister().catch(reportError);
      }
      endSession();
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const accountId = useSession().user.id;
  return useMutation({
    mutationFn: async () => {
      await deleteAccount();
      clearOutbox(accountId);
      endSession();
    },
  });
}
