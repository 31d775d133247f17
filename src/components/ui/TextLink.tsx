import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/lib/theme';
import type { ColorToken, TextVariant } from '@/lib/themeTokens';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  variant?: TextVariant;
  color?: ColorToken;
}

/** An underlined link to a page outside the app. */
export function TextLink({
  label,
  onPress,
  variant = 'label',
  color = 'primaryText',
}: TextLinkProps): ReactElement {
  const { tw } = useTheme();
  return (
    <Touchable role="link" onPress={onPress} style={tw`justify-center`}>
      <AppText variant={variant} weight="bold" color={color} style={tw`underline`}>
        {label}
      </AppText>
    </Touchable>
  );
}
