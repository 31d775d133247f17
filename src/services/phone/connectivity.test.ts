import NetInfo from '@react-native-community/netinfo';

import { createConnectivityService } from './connectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test("reachability is probed on the app's own server", () => {
  createConnectivityService('https://api.test');

  expect(NetInfo.configure).toHaveBeenCalledWith({ reachabilityUrl: 'https://api.test/health' });
});

test.each([
  [true, true, true],
  [true, null, true],
  [null, null, true],
  [true, false, false],
  [false, null, false],
])(
  'isConnected %s and isInternetReachable %s is online: %s',
  async (isConnected, isInternetReachable, expected) => {
    NetInfo.refresh.mockResolvedValueOnce({ isConnected, isInternetReachable });

    await expect(createConnectivityService('https://api.test').checkIsOnline()).resolves.toBe(
      expected,
    );
  },
);
