import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { configureApi } from '@/api/client';
import type { Services, Unsubscribe } from '@/services/types';

import { useAuthStore } from './auth';
import { clearCachedEntitlement, useEntitlementStore } from './entitlement';
import { useOutboxStore } from './outbox';
import { usePreferencesStore } from './preferences';
import { clearQuizSession } from './quizSession';
import { clearRunHistory } from './runHistory';
import { clearSettingsStore } from './settings';

/** The outbox is not cleared: it is per account and waits for that account's next sign-in. */
function clearAccountState(): void {
  clearCachedEntitlement();
  clearSettingsStore();
  clearQuizSession();
  clearRunHistory();
}

/** Connects the API client, React Query and the auth store to the device. */
export function connectServices(services: Services): Unsubscribe {
  const { api, connectivity, tokenStorage, reportError } = services;
  configureApi(api);
  onlineManager.setEventListener(connectivity.subscribe);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  });

  return useAuthStore.subscribe(({ session }, previous) => {
    if (session) {
      tokenStorage.save(session).catch(reportError);
    } else if (previous.session) {
      tokenStorage.clear().catch(reportError);
      clearAccountState();
    }
  });
}

/** Never rejects: an unreadable session leads to sign-in. */
export async function restoreState({ tokenStorage, reportError }: Services): Promise<void> {
  const [session] = await Promise.all([
    tokenStorage.load().catch(reportError),
    useOutboxStore.persist.rehydrate(),
    useEntitlementStore.persist.rehydrate(),
    usePreferencesStore.persist.rehydrate(),
  ]);
  useAuthStore.setState({ session: session ?? null });
}
