import type { ComponentType } from 'react';

import type { ApiConfig } from '@/api/client';
import type { DeviceRegistration, ProviderSignInRequest, Session } from '@/api/generated';

export type Unsubscribe = () => void;

export type PlaybackTrigger = 'autoplay' | 'replay';
export type PlaybackStatus = 'idle' | 'playing' | 'unavailable';

export interface AudioService {
  preload(url: string): void;
  /** Replaces the current playback. "autoplay" respects the silent switch; "replay" does not. */
  play(url: string, trigger: PlaybackTrigger, onStatus: (status: PlaybackStatus) => void): void;
  /** Also cancels a playback whose audio is still loading. */
  stop(): void;
}

export interface Offer {
  /** The monthly price as the store formats it, such as "¥480". */
  price: string;
  isTrialEligible: boolean;
}

/** Every method rejects with `BillingError`. */
export interface BillingService {
  getOffer(): Promise<Offer>;
  /** Resolves with the receipt. */
  purchase(options: { withTrial: boolean }): Promise<string>;
  /** Queries the store, which can prompt the user. Null when there is no purchase. */
  restore(): Promise<string | null>;
  /** The receipt on this device, read without a prompt. */
  currentReceipt(): Promise<string | null>;
}

export interface ConnectivityService {
  checkIsOnline(): Promise<boolean>;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export type IdentityProvider = ProviderSignInRequest['provider'];
export type IdentityCredential = Pick<
  ProviderSignInRequest,
  'provider' | 'idToken' | 'nonce' | 'authorizationCode'
>;

export interface IdentityService {
  /** The providers that this platform and build support, in display order. */
  providers: readonly IdentityProvider[];
  /** Resolves with null when the user cancels. */
  signIn(provider: IdentityProvider): Promise<IdentityCredential | null>;
}

export interface LinkService {
  openPage(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  openStoreSubscriptions(): Promise<void>;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PushService {
  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Registers with the platform's push service and resolves with the device token. */
  register(): Promise<DeviceRegistration>;
  /** Invalidates the device token. */
  unregister(): Promise<void>;
  /** A tap that happened while no handler was subscribed is delivered on subscription, once. */
  onOpen(handler: (questionId: string) => void): Unsubscribe;
}

export interface TokenStorage {
  load(): Promise<Session | null>;
  save(session: Session): Promise<void>;
  clear(): Promise<void>;
}

export interface TimePickerProps {
  /** HH:mm. */
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
}

/** The device boundaries. Each entry point passes its own implementations to `App`. */
export interface Services {
  api: ApiConfig;
  audio: AudioService;
  billing: BillingService;
  connectivity: ConnectivityService;
  identity: IdentityService;
  links: LinkService;
  push: PushService;
  tokenStorage: TokenStorage;
  /** A pill that shows the time and opens the platform's picker. */
  TimePicker: ComponentType<TimePickerProps>;
  reportError(error: unknown): void;
}
