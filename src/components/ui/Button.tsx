import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { RaisedPressable } from '@/components/ui/RaisedPressable';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/lib/theme';
import type { ColorToken } from '@/lib/themeTokens';

interface Appearance {
  face: ColorToken;
  content: ColorToken;
  /** A variant without an edge is flat and 44 points high. */
  edge?: ColorToken;
  hasBorder?: boolean;
}

const VARIANTS = {
  primary: { face: 'primary', content: 'onPrimary', edge: 'primaryEdge' },
  accent: { face: 'accent', content: 'onAccent', edge: 'accentEdge' },
  secondary: { face: 'surface', content: 'textPrimary', edge: 'border', hasBorder: true },
  secondaryOnHero: { face: 'onHero', content: 'onAccent', edge: 'onHeroEdge' },
  danger: { face: 'danger', content: 'onDanger', edge: 'dangerEdge' },
  inverse: { face: 'surfaceInverse', content: 'onSurfaceInverse', edge: 'surfaceInverse' },
  tonal: { face: 'primarySubtle', content: 'primaryText' },
  tonalWarning: { face: 'accentSubtle', content: 'accentText' },
  text: { face: 'transparent', content: 'primaryText' },
  textMuted: { face: 'transparent', content: 'textSecondary' },
  textOnHero: { face: 'transparent', content: 'onHero' },
} satisfies Record<string, Appearance>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** An element is for a logo that keeps its own colors. */
  icon?: IconName | ReactElement;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Ignores presses without looking disabled. */
  isLocked?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getAppearance(variant: ButtonVariant, isDisabled: boolean): Appearance {
  const appearance: Appearance = VARIANTS[variant];
  if (!isDisabled) return appearance;
  return {
    face: appearance.face === 'transparent' ? 'transparent' : 'surfaceMuted',
    content: 'textSecondary',
    edge: appearance.edge && 'surfaceMuted',
  };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isPending = false,
  isLocked = false,
  'aria-label': ariaLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { tw, colors } = useTheme();
  const { face, content, edge, hasBorder } = getAppearance(variant, isDisabled);
  const faceStyle = tw`flex-row items-center justify-center gap-1.5 py-2 bg-${face}`;
  const controlProps = {
    onPress,
    disabled: isDisabled || isPending || isLocked,
    'aria-label': ariaLabel,
    'aria-busy': isPending,
  };
  const iconElement =
    typeof icon === 'string' ? <Icon name={icon} size={edge ? 20 : 17} color={content} /> : icon;
  const children = (
    <>
      {isPending ? <ActivityIndicator aria-hidden color={colors[content]} /> : iconElement}
      <AppText variant={edge ? 'headline' : 'label'} color={content} style={tw`shrink text-center`}>
        {label}
      </AppText>
    </>
  );

  if (!edge) {
    const paddingStyle = face !== 'transparent' && tw`px-3.5`;
    return (
      <Touchable {...controlProps} style={[faceStyle, tw`rounded-full`, paddingStyle, style]}>
        {children}
      </Touchable>
    );
  }
  return (
    <RaisedPressable
      {...controlProps}
      edgeColor={edge}
      borderRadius={28}
      style={style}
      faceStyle={[faceStyle, tw`min-h-13 px-4`, hasBorder && tw`border-2 border-border`]}
    >
      {children}
    </RaisedPressable>
  );
}
