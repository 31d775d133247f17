import { create } from 'zustand';

import type { Session } from '@/api/generated';

interface AuthState {
  session: Session | null;
}

export const useAuthStore = create<AuthState>()(() => ({ session: null }));

export function getSession(): Session | null {
  return useAuthStore.getState().session;
}

export function startSession(session: Session): void {
  useAuthStore.setState({ session });
}

export function endSession(): void {
  useAuthStore.setState({ session: null });
}
