import { useEffect } from 'react';

import { ApiError } from '@/api/errors';
import { registerDeviceToken } from '@/api/generated';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNotificationPermission } from '@/hooks/useNotifications';
import { useSession } from '@/hooks/useSession';
import { useServices } from '@/services/context';

/** Sends the device token on sign-in, on a granted permission, on foreground and on reconnection. */
export function useDeviceTokenSync(): void {
  const { push, reportError } = useServices();
  const { token } = useSession();
  const { data: permission, dataUpdatedAt } = useNotificationPermission();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (permission !== 'granted' || !isOnline) {
      return;
    }
    push
      .register()
      .then((body) => registerDeviceToken({ body, auth: token }))
      .catch((error: unknown) => {
        if (!(error instanceof ApiError)) {
          reportError(error);
        }
      });
  }, [permission, dataUpdatedAt, isOnline, push, reportError, token]);
}
