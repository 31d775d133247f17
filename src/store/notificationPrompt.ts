import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface NotificationPromptState {
  /** Survives sign-out, so that an account is asked once on this phone. */
  askedAccountIds: string[];
}

export const useNotificationPromptStore = create<NotificationPromptState>()(
  persist((): NotificationPromptState => ({ askedAccountIds: [] }), {
    name: 'notification-prompt',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function markAccountAsked(accountId: string): void {
  useNotificationPromptStore.setState(({ askedAccountIds }) => ({
    askedAccountIds: [...new Set(askedAccountIds).add(accountId)],
  }));
}
