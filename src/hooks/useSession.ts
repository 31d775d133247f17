import { createContext, use } from 'react';

import type { Session } from '@/api/generated';

/** Constant for the lifetime of the tree below it, which is remounted when the session changes. */
export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) {
    throw new Error('useSession requires a signed-in SessionContext.');
  }
  return session;
}
