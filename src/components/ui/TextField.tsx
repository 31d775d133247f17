import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { View, type TextInputProps } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FieldError } from '@/components/ui/FieldError';
import { FONT_FAMILIES } from '@/lib/fonts';
import { useTranslation, type Locale } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  error?: string;
  /** Selects the typeface of the input. Defaults to the UI language. */
  language?: Locale;
}

/** A labelled input inside a Sheet, which moves above the keyboard while the input has focus. */
export function TextField({ label, error, language, ...inputProps }: TextFieldProps): ReactElement {
  const { tw, colors, scheme } = useTheme();
  const { locale } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? 'primary' : 'borderStrong';

  return (
    <View style={tw`gap-1.5`}>
      <AppText aria-hidden variant="label" color="textSecondary">
        {label}
      </AppText>
      <BottomSheetTextInput
        aria-label={label}
        keyboardAppearance={scheme}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          tw`min-h-13 rounded-tile border-2 bg-surface px-4 py-3 text-[17px] text-textPrimary`,
          tw`border-${error ? 'danger' : validBorderColor}`,
          {
            fontFamily: FONT_FAMILIES[language ?? locale].regular,
            outlineWidth: 0,
            outlineStyle: 'solid',
          },
          inputProps.multiline && [tw`min-h-24`, { textAlignVertical: 'top' }],
        ]}
        {...inputProps}
      />
      {error && <FieldError message={error} />}
    </View>
  );
}
