import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { FONT_FAMILIES } from '@/lib/fonts';
import { useTranslation, type Locale } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import {
  TEXT_VARIANTS,
  type ColorToken,
  type FontWeight,
  type TextVariant,
} from '@/lib/themeTokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  /** Selects the typeface and the screen reader's voice. Defaults to the UI language. */
  language?: Locale;
  /** Sets a standalone number in the Latin typeface without changing the voice. */
  isNumeric?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight = TEXT_VARIANTS[variant].weight,
  language,
  isNumeric = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const { locale } = useTranslation();
  const { fontSize } = TEXT_VARIANTS[variant];
  // iOS scales the font but not the line height, so a line that layout has rounded down never fits
  // and the text shrinks to 4 points.
  const lineHeight = textProps.adjustsFontSizeToFit ? undefined : TEXT_VARIANTS[variant].lineHeight;
  const textLanguage = language ?? locale;
  const fontFamily = FONT_FAMILIES[isNumeric ? 'en' : textLanguage][weight];

  return (
    <Text
      accessibilityLanguage={textLanguage}
      maxFontSizeMultiplier={2}
      style={[
        { fontFamily, fontSize, lineHeight, color: colors[color], includeFontPadding: false },
        style,
      ]}
      {...textProps}
    />
  );
}
