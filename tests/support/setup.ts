import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-haptics');

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({ ...viewport, height: 72 }),
  };
});

jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./bottomSheetMock'));

jest.mock('expo-localization', () => ({
  useLocales: () => [{ languageCode: 'en' }],
  getCalendars: jest.fn(() => [{ timeZone: 'Asia/Tokyo' }]),
}));

// React Query notifies components from a timer, outside the act() scope of the test.
notifyManager.setNotifyFunction((notify) => {
  void act(notify);
});

// A whole-app render takes longer than the default second on a busy machine.
configure({ asyncUtilTimeout: 10_000 });
