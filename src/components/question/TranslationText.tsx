import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useIsCompactScreen } from '@/components/ui/useIsCompactScreen';
import { splitClauses } from '@/domain/lineBreaks';
import { useTheme } from '@/lib/theme';
import type { TextVariant } from '@/lib/themeTokens';

interface TranslationTextProps {
  text: string;
  variant: TextVariant;
  isCentered?: boolean;
}

/** Japanese that wraps between its clauses, except on a compact screen, where lines are scarce. */
export function TranslationText({
  text,
  variant,
  isCentered = false,
}: TranslationTextProps): ReactElement {
  const { tw } = useTheme();
  const clauses = useIsCompactScreen() ? [text] : splitClauses(text);
  return (
    <View
      accessible
      accessibilityLanguage="ja"
      style={tw.style('flex-row flex-wrap', { 'justify-center': isCentered })}
    >
      {clauses.map((clause, index) => (
        <AppText
          key={index}
          variant={variant}
          weight="regular"
          language="ja"
          color="textSecondary"
          style={tw.style('shrink', { 'text-center': isCentered })}
        >
          {clause}
        </AppText>
      ))}
    </View>
  );
}
