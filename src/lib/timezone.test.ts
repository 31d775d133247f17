import { getCalendars } from 'expo-localization';

import { getDeviceTimezone } from './timezone';

test.each([
  ['America/Argentina/Buenos_Aires', 'America/Argentina/Buenos_Aires'],
  ['Etc/GMT+9', 'Etc/GMT+9'],
  ['UTC', 'UTC'],
  ['GMT+09:00', undefined],
  [null, undefined],
])('device time zone %s is sent as %s', (timeZone, expected) => {
  getCalendars.mockReturnValueOnce([{ timeZone }]);

  expect(getDeviceTimezone()).toBe(expected);
});
