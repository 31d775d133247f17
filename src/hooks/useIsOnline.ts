import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/services/context';

const getIsOnline = (): boolean => onlineManager.isOnline();

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, getIsOnline);
}

/** Returns a function for a Retry button, which tests the connection and updates `useIsOnline`. */
export function useCheckConnection(): () => Promise<boolean> {
  const { connectivity } = useServices();
  return async () => {
    const isOnline = await connectivity.checkIsOnline();
    onlineManager.setOnline(isOnline);
    return isOnline;
  };
}
