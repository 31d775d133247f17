import { focusManager } from '@tanstack/react-query';

import { listPracticeEntries } from '@/api/generated';
import type { PermissionStatus } from '@/services/types';

import type { Fakes } from '../fakes';
import type { StoreBehavior } from '../fakes/billing';
import type { TestLogin } from '../fakes/identity';

/** On a phone, the learner leaves the app to change what the fakes simulate. */
function simulateForeground(): void {
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

export function setTestLogin({ identity }: Fakes, login: TestLogin): void {
  identity.login = login;
}

export function setStoreBehavior({ billing }: Fakes, behavior: StoreBehavior): void {
  billing.behavior = behavior;
  simulateForeground();
}

export function setPushPermission({ push }: Fakes, permission: PermissionStatus): void {
  void push.savePermission(permission);
  simulateForeground();
}

export async function tapDailyNotification({ push }: Fakes, daysAgo: number): Promise<void> {
  const entry = (await listPracticeEntries()).data[daysAgo];
  if (!entry) {
    throw new Error(`The account's practice collection has no entry at index ${daysAgo}.`);
  }
  push.tapNotification(entry.id);
}
