import { act, renderHook } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import { LocaleProvider, useTranslation } from '@/lib/i18n';
import { setPreferences } from '@/store/preferences';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

function renderTranslator(deviceLanguageCodes) {
  setPreferences({ language: 'system' });
  useLocales.mockReturnValue(deviceLanguageCodes.map((languageCode) => ({ languageCode })));
  return renderHook(useTranslation, { wrapper: LocaleProvider }).result;
}

test.each([
  [['ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['ko', 'ja'], 'ja'],
  [['fr'], 'en'],
])('device languages %j select %s', (deviceLanguageCodes, expectedLocale) => {
  expect(renderTranslator(deviceLanguageCodes).current.locale).toBe(expectedLocale);
});

test('the preference overrides the device language', () => {
  const translator = renderTranslator(['ja']);

  act(() => {
    setPreferences({ language: 'en' });
  });

  expect(translator.current.t('common.retry')).toBe('Retry');
});

test.each([
  ['en', 1, '1 question'],
  ['en', 0, '0 questions'],
  ['ja', 1, '1問'],
])('%s with a count of %i reads "%s"', (languageCode, count, expectedText) => {
  expect(renderTranslator([languageCode]).current.t('common.questionCount', { count })).toBe(
    expectedText,
  );
});
