import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/App';
import { useAuthStore } from '@/store/auth';
import { useEntitlementStore } from '@/store/entitlement';
import { useNotificationPromptStore } from '@/store/notificationPrompt';
import { useOutboxStore } from '@/store/outbox';
import { usePreferencesStore } from '@/store/preferences';
import { useQuizSessionStore } from '@/store/quizSession';
import { useReviewDeletionStore } from '@/store/reviewDeletion';
import { useRunHistoryStore } from '@/store/runHistory';
import { useSettingsStore } from '@/store/settings';

import { ACTIVE_ENTITLEMENT } from '../../dev/api/fixtures';
import { InMemoryApi } from '../../dev/api/InMemoryApi';
import { createTestServices, type TestServices } from './services';

export interface TestApp {
  api: InMemoryApi;
  services: TestServices;
}

export interface RenderAppOptions {
  isSignedIn?: boolean;
  isSubscribed?: boolean;
  /** Sets up the API's state and the fakes before the launch. */
  arrange?: (app: TestApp) => unknown;
}

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(async () => {
  jest.useFakeTimers();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  resetStores();
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

function resetStores(): void {
  useAuthStore.setState(useAuthStore.getInitialState());
  useEntitlementStore.setState(useEntitlementStore.getInitialState());
  useNotificationPromptStore.setState(useNotificationPromptStore.getInitialState());
  useOutboxStore.setState(useOutboxStore.getInitialState());
  usePreferencesStore.setState(usePreferencesStore.getInitialState());
  useQuizSessionStore.setState(useQuizSessionStore.getInitialState());
  useReviewDeletionStore.setState(useReviewDeletionStore.getInitialState());
  useRunHistoryStore.setState(useRunHistoryStore.getInitialState());
  useSettingsStore.setState(useSettingsStore.getInitialState());
}

async function launchApp({ services }: TestApp): Promise<void> {
  render(<App services={services} />);
  await act(async () => undefined);
}

/** Launches the whole app in English, by default signed in to a free account. */
export async function renderApp({
  isSignedIn = true,
  isSubscribed = false,
  arrange,
}: RenderAppOptions = {}): Promise<TestApp> {
  const api = new InMemoryApi();
  const app = { api, services: createTestServices(api) };
  if (isSignedIn) {
    app.services.tokenStorage.session = api.session;
  }
  if (isSubscribed) {
    api.entitlement = ACTIVE_ENTITLEMENT;
  }
  await arrange?.(app);
  await launchApp(app);
  return app;
}

/** Launches the app again with only what it had persisted. */
export async function restartApp(app: TestApp): Promise<void> {
  screen.unmount();
  const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  await AsyncStorage.multiSet(storedPairs as [string, string][]);
  await useNotificationPromptStore.persist.rehydrate();
  await useRunHistoryStore.persist.rehydrate();
  await launchApp(app);
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

export async function returnToForeground(): Promise<void> {
  await setAppState('background');
  await setAppState('active');
}

export async function setOnline({ services }: TestApp, isOnline: boolean): Promise<void> {
  await act(async () => services.connectivity.setOnline(isOnline));
}
