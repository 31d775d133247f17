import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { updateSettings, type Settings } from '@/api/generated';
import { settingsQuery } from '@/api/queries';
import {
  addPendingUpdate,
  dismissSaveFailure,
  settlePendingUpdate,
  useSettingsStore,
} from '@/store/settings';

import { useSession } from './useSession';

const DEFAULT_SETTINGS: Settings = {
  showTranslation: true,
  timerSeconds: null,
  autoplayAudio: true,
  notifyEnabled: false,
  notifyTime: '07:00',
  timezone: 'Asia/Tokyo',
  locale: 'ja',
  language: 'system',
  theme: 'system',
};

/** The settings that the server has confirmed, with their loading state. */
export function useSavedSettings(): UseQueryResult<Settings> {
  return useQuery(settingsQuery);
}

/** The settings in effect: pending changes over the saved ones, or the defaults until they load. */
export function useSettings(): Settings {
  const { data: savedSettings = DEFAULT_SETTINGS } = useQuery({
    ...settingsQuery,
    refetchOnMount: false,
  });
  const pendingUpdates = useSettingsStore((state) => state.pendingUpdates);
  return useMemo(
    () =>
      pendingUpdates.reduce<Settings>(
        (settings, update) => ({ ...settings, ...update }),
        savedSettings,
      ),
    [savedSettings, pendingUpdates],
  );
}

/** Sends one update at a time, so that the last change wins on the server too. */
export function useSaveSettings(): UseMutationResult<Settings, Error, Partial<Settings>> {
  const queryClient = useQueryClient();
  const { token } = useSession();
  return useMutation({
    scope: { id: 'settings' },
    mutationFn: async (body: Partial<Settings>) =>
      (await updateSettings({ body, auth: token })).data,
    onSuccess: async (settings) => {
      await queryClient.cancelQueries({ queryKey: settingsQuery.queryKey });
      queryClient.setQueryData(settingsQuery.queryKey, settings);
    },
  });
}

interface SettingsEditor {
  /** Takes effect at once. Resolves with false when the save failed and was rolled back. */
  changeSettings: (update: Partial<Settings>) => Promise<boolean>;
  hasSaveFailed: boolean;
  dismissSaveFailure: () => void;
}

export function useSettingsEditor(): SettingsEditor {
  const { mutateAsync: saveSettings } = useSaveSettings();
  const hasSaveFailed = useSettingsStore((state) => state.hasSaveFailed);

  async function changeSettings(update: Partial<Settings>): Promise<boolean> {
    addPendingUpdate(update);
    const isSaved = await saveSettings(update).then(
      () => true,
      () => false,
    );
    settlePendingUpdate(update, !isSaved);
    return isSaved;
  }

  return { changeSettings, hasSaveFailed, dismissSaveFailure };
}
