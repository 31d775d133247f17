import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { Session } from '@/api/generated';
import type {
  AudioService,
  ConnectivityService,
  PlaybackStatus,
  Services,
  TimePickerProps,
  TokenStorage,
  Unsubscribe,
} from '@/services/types';

import { IN_MEMORY_BASE_URL, type InMemoryApi } from '../../dev/api/InMemoryApi';
import { createFakes } from '../../dev/fakes';

class FakeAudio implements AudioService {
  /** The status that the next `play` reports. */
  nextStatus: PlaybackStatus = 'playing';
  preload = jest.fn();
  play = jest.fn<void, Parameters<AudioService['play']>>((_url, _trigger, onStatus) =>
    onStatus(this.nextStatus),
  );
  stop = jest.fn();
}

class FakeConnectivity implements ConnectivityService {
  private listener: ((isOnline: boolean) => void) | null = null;

  constructor(private readonly api: InMemoryApi) {}

  checkIsOnline = async (): Promise<boolean> => this.api.isReachable;

  subscribe = (listener: (isOnline: boolean) => void): Unsubscribe => {
    this.listener = listener;
    listener(this.api.isReachable);
    return () => (this.listener = null);
  };

  setOnline(isOnline: boolean): void {
    this.api.isReachable = isOnline;
    this.listener?.(isOnline);
  }
}

class FakeTokenStorage implements TokenStorage {
  session: Session | null = null;
  load = async (): Promise<Session | null> => this.session;
  save = async (session: Session): Promise<void> => void (this.session = session);
  clear = async (): Promise<void> => void (this.session = null);
}

function TextTimePicker({ value, onChange, accessibilityLabel }: TimePickerProps): ReactElement {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}

export function createTestServices(api: InMemoryApi) {
  const createLinkMock = (): jest.Mock => jest.fn().mockResolvedValue(undefined);
  return {
    ...createFakes(),
    api: { baseUrl: IN_MEMORY_BASE_URL, adapter: api.adapter },
    audio: new FakeAudio(),
    connectivity: new FakeConnectivity(api),
    links: {
      openPage: createLinkMock(),
      openSystemSettings: createLinkMock(),
      openStoreSubscriptions: createLinkMock(),
    },
    tokenStorage: new FakeTokenStorage(),
    TimePicker: TextTimePicker,
    reportError: jest.fn(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
