import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { ConnectivityService } from '@/services/types';

/** Null means that NetInfo does not know yet, which is not offline. */
function isOnline({ isConnected, isInternetReachable }: NetInfoState): boolean {
  return isConnected !== false && isInternetReachable !== false;
}

export function createConnectivityService(apiBaseUrl: string): ConnectivityService {
  // The default probe on iOS goes to Google.
  NetInfo.configure({ reachabilityUrl: `${apiBaseUrl}/health` });
  return {
    checkIsOnline: async () => isOnline(await NetInfo.refresh()),
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(isOnline(state))),
  };
}
