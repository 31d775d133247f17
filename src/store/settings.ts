import { create } from 'zustand';

import type { Settings } from '@/api/generated';

interface SettingsState {
  /** Changes that the server has not answered yet, oldest first. The UI shows them at once. */
  pendingUpdates: Partial<Settings>[];
  hasSaveFailed: boolean;
}

export const useSettingsStore = create<SettingsState>()(() => ({
  pendingUpdates: [],
  hasSaveFailed: false,
}));

export function addPendingUpdate(update: Partial<Settings>): void {
  useSettingsStore.setState(({ pendingUpdates }) => ({
    pendingUpdates: [...pendingUpdates, update],
    hasSaveFailed: false,
  }));
}

/** Removing a failed update is the rollback: the UI shows the server's value again. */
export function settlePendingUpdate(update: Partial<Settings>, hasFailed: boolean): void {
  useSettingsStore.setState(({ pendingUpdates, hasSaveFailed }) => ({
    pendingUpdates: pendingUpdates.filter((pendingUpdate) => pendingUpdate !== update),
    hasSaveFailed: hasSaveFailed || (hasFailed && pendingUpdates.includes(update)),
  }));
}

export function dismissSaveFailure(): void {
  useSettingsStore.setState({ hasSaveFailed: false });
}

export function clearSettingsStore(): void {
  useSettingsStore.setState(useSettingsStore.getInitialState());
}
