import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushService } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'denied', canAskAgain: false })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: 'native-token' })),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
}));

const createResponse = (data) => ({ notification: { request: { content: { data } } } });
const emitResponse = (data) =>
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](createResponse(data));

beforeEach(() => AsyncStorage.clear());

test('register returns the native token and the platform', async () => {
  await expect(createPushService().register()).resolves.toEqual({
    token: 'native-token',
    platform: Platform.OS,
  });
});

test('reading the permission shows no prompt', async () => {
  await expect(createPushService().permissionStatus()).resolves.toBe('denied');

  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('the denial that Android 13 reports before any prompt is undetermined', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });

  await expect(createPushService().permissionStatus()).resolves.toBe('undetermined');
});

test('a denial after a prompt is a denial, even if the system can prompt again', async () => {
  await createPushService().requestPermission();
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', canAskAgain: true });

  await expect(createPushService().permissionStatus()).resolves.toBe('denied');
});

test('a channel exists before the permission prompt on Android only', async () => {
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => ({
    status: Notifications.setNotificationChannelAsync.mock.calls.length,
  }));

  const channelCount = await createPushService().requestPermission();

  expect(channelCount).toBe(Platform.OS === 'android' ? 1 : 0);
});

test('a tap passes its question id to the handler', () => {
  const handler = jest.fn();
  createPushService().onOpen(handler);

  emitResponse({ questionId: 'daily-1' });

  expect(handler.mock.calls).toEqual([['daily-1']]);
});

test('the tap that launched the app is delivered and cleared', () => {
  const handler = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValueOnce(
    createResponse({ questionId: 'daily-1' }),
  );

  createPushService().onOpen(handler);

  expect(handler).toHaveBeenCalledWith('daily-1');
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([null, {}, { questionId: 7 }])('a tap with data %j is ignored', (data) => {
  const handler = jest.fn();
  createPushService().onOpen(handler);

  emitResponse(data);

  expect(handler).not.toHaveBeenCalled();
});
