import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Settings } from '@/api/generated';
import { queryKeys } from '@/api/queries';
import { useServices } from '@/services/context';
import type { PermissionStatus } from '@/services/types';

import { useSettingsEditor } from './useSettings';

/** Read again on foreground, because the learner can change it in the system settings. */
export function useNotificationPermission(): UseQueryResult<PermissionStatus> {
  const { push } = useServices();
  return useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => push.permissionStatus(),
  });
}

type EnableOutcome = 'enabled' | 'denied' | 'saveFailed';

/**
 * Asks for the permission and switches the setting on. It is switched on after a denial too, so
 * that granting the permission in the system settings is the only step left.
 */
export function useEnableNotifications(): UseMutationResult<
  EnableOutcome,
  Error,
  Partial<Pick<Settings, 'notifyTime'>>
> {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { changeSettings } = useSettingsEditor();
  return useMutation({
    mutationFn: async (update) => {
      const permission = await push.requestPermission();
      queryClient.setQueryData(queryKeys.notificationPermission, permission);
      if (!(await changeSettings({ ...update, notifyEnabled: true }))) {
        return 'saveFailed';
      }
      return permission === 'granted' ? 'enabled' : 'denied';
    },
  });
}
