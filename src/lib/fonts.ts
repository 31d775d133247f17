import { Nunito_600SemiBold } from '@expo-google-fonts/nunito/600SemiBold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { Nunito_900Black } from '@expo-google-fonts/nunito/900Black';
import { ZenMaruGothic_500Medium } from '@expo-google-fonts/zen-maru-gothic/500Medium';
import { ZenMaruGothic_700Bold } from '@expo-google-fonts/zen-maru-gothic/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';

import type { FontWeight } from '@/lib/themeTokens';
import type { Locale } from '@/locales/types';

export const FONT_ASSETS = {
  Nunito_600SemiBold,
  Nunito_800ExtraBold,
  Nunito_900Black,
  ZenMaruGothic_500Medium,
  ZenMaruGothic_700Bold,
  ...Ionicons.font,
};

// Android ignores or synthesizes `fontWeight` for fonts loaded at run time, so each weight is
// its own family and no style sets `fontWeight`.
export const FONT_FAMILIES: Record<Locale, Record<FontWeight, string>> = {
  en: { regular: 'Nunito_600SemiBold', bold: 'Nunito_800ExtraBold', heavy: 'Nunito_900Black' },
  ja: {
    regular: 'ZenMaruGothic_500Medium',
    bold: 'ZenMaruGothic_700Bold',
    heavy: 'ZenMaruGothic_700Bold',
  },
};
