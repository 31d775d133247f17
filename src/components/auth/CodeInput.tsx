import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { CODE_LENGTH, parseCodeInput } from '@/domain/emailSignIn';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface CodeInputProps {
  code: string;
  isInvalid: boolean;
  onChangeCode: (code: string) => void;
}

/** One text input over the digit boxes, so that autofill, paste and screen readers see one field. */
export function CodeInput({ code, isInvalid, onChangeCode }: CodeInputProps): ReactElement {
  const { tw, scheme } = useTheme();
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);

  function renderBox(_: unknown, index: number): ReactElement {
    const hasCaret = isFocused && index === code.length;
    return (
      <View
        key={index}
        style={tw.style('min-h-15 flex-1 items-center justify-center rounded-tile border', {
          'border-borderStrong': !hasCaret && !isInvalid,
          'border-2 border-primary bg-primarySubtle': hasCaret,
          'border-2 border-danger bg-dangerSubtle': isInvalid,
        })}
      >
        {hasCaret ? (
          <View style={tw`h-7 w-0.5 rounded-full bg-primary`} />
        ) : (
          <AppText variant="title1" isNumeric maxFontSizeMultiplier={1.4}>
            {code[index]}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <View style={tw`my-1`}>
      <View aria-hidden style={tw`flex-row gap-2`}>
        {Array.from({ length: CODE_LENGTH }, renderBox)}
      </View>
      <BottomSheetTextInput
        aria-label={t('auth.code.label')}
        value={code}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        keyboardAppearance={scheme}
        caretHidden
        onChangeText={(text) => onChangeCode(parseCodeInput(text, code))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // iOS sends no touches, and so no paste menu, to a view whose opacity is 0.01 or less.
        style={[tw`absolute inset-0 text-transparent`, { opacity: 0.02 }]}
      />
    </View>
  );
}
