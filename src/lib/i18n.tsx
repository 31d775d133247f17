import { useLocales } from 'expo-localization';
import { I18n } from 'i18n-js';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import { en } from '@/locales/en';
import { ja } from '@/locales/ja';
import type { KeyPath, Locale } from '@/locales/types';
import { usePreferencesStore } from '@/store/preferences';

export type { Locale };
export type TranslationKey = KeyPath<typeof ja>;
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export interface Translator {
  locale: Locale;
  t: Translate;
}

const i18n = new I18n({ ja, en });

function createTranslator(locale: Locale): Translator {
  return { locale, t: (key, values) => i18n.t(key, { ...values, locale }) };
}

const TRANSLATORS: Record<Locale, Translator> = {
  ja: createTranslator('ja'),
  en: createTranslator('en'),
};

const TranslatorContext = createContext(TRANSLATORS.ja);

function isLocale(languageCode: string | null): languageCode is Locale {
  return languageCode === 'ja' || languageCode === 'en';
}

/** Provides the preferred language, or else the first supported language of the device. */
export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = usePreferencesStore((state) => state.language);
  const deviceLanguageCodes = useLocales().map(({ languageCode }) => languageCode);
  const locale = [preference, ...deviceLanguageCodes].find(isLocale) ?? 'en';
  return <TranslatorContext value={TRANSLATORS[locale]}>{children}</TranslatorContext>;
}

export function useTranslation(): Translator {
  return useContext(TranslatorContext);
}
