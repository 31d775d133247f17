import { useEffect, useEffectEvent } from 'react';

import { useSavedSettings, useSaveSettings, useSettings } from '@/hooks/useSettings';
import { useTranslation } from '@/lib/i18n';
import { getDeviceTimezone } from '@/lib/timezone';
import { setPreferences, usePreferencesStore } from '@/store/preferences';

/** Copies the account's language and theme to the device, and its locale and time zone back. */
export function useSettingsSync(): void {
  const { data: savedSettings, dataUpdatedAt } = useSavedSettings();
  const { language, theme } = useSettings();
  const { mutate: saveSettings } = useSaveSettings();
  const { locale } = useTranslation();
  const appliedLanguage = usePreferencesStore((state) => state.language);
  const isLoaded = savedSettings !== undefined;

  useEffect(() => {
    if (isLoaded) {
      setPreferences({ language, theme });
    }
  }, [isLoaded, language, theme]);

  const sendDeviceSettings = useEffectEvent(() => {
    // Until the saved language is applied, `locale` belongs to another one.
    if (savedSettings?.language !== appliedLanguage) {
      return;
    }
    const timezone = getDeviceTimezone() ?? savedSettings.timezone;
    if (locale !== savedSettings.locale) {
      saveSettings({ locale });
    } else if (timezone !== savedSettings.timezone) {
      saveSettings({ timezone });
    }
  });

  // The settings are refetched on foreground and replaced after each save.
  useEffect(() => sendDeviceSettings(), [dataUpdatedAt, locale, appliedLanguage]);
}
