import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { DeviceRegistration } from '@/api/generated';
import type { PermissionStatus, PushService, Unsubscribe } from '@/services/types';

const PERMISSION_KEY = 'dev.pushPermission';

export class FakePush implements PushService {
  /** An undetermined permission is granted when the app asks for it. */
  permission: PermissionStatus = 'undetermined';
  readonly registrations: DeviceRegistration[] = [];
  isRegistered = false;
  private readonly token = `dev-${randomUUID()}`;
  private handler: ((questionId: string) => void) | null = null;
  private pendingQuestionId: string | null = null;

  /** Restores the permission of the previous launch, as a phone does. */
  async loadPermission(): Promise<void> {
    const storedPermission = await AsyncStorage.getItem(PERMISSION_KEY);
    if (storedPermission !== null) this.permission = storedPermission as PermissionStatus;
  }

  savePermission(permission: PermissionStatus): Promise<void> {
    this.permission = permission;
    return AsyncStorage.setItem(PERMISSION_KEY, permission);
  }

  async permissionStatus(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined') {
      await this.savePermission('granted');
    }
    return this.permission;
  }

  async register(): Promise<DeviceRegistration> {
    const registration: DeviceRegistration = { token: this.token, platform: 'ios' };
    this.registrations.push(registration);
    this.isRegistered = true;
    return registration;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onOpen(handler: (questionId: string) => void): Unsubscribe {
    this.handler = handler;
    if (this.pendingQuestionId !== null) {
      this.tapNotification(this.pendingQuestionId);
    }
    return () => {
      this.handler = null;
    };
  }

  tapNotification(questionId: string): void {
    this.pendingQuestionId = this.handler ? null : questionId;
    this.handler?.(questionId);
  }
}
