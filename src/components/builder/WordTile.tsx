import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RaisedPressable } from '@/components/ui/RaisedPressable';
import { useIsCompactScreen } from '@/components/ui/useIsCompactScreen';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import { RADII } from '@/lib/themeTokens';

/** `rowHeight` is the pitch of the tile rows and of the answer's ruled lines. */
const METRICS = {
  regular: { rowHeight: 60, gap: 8, face: 'h-10.5 min-w-11 px-3', text: 'text-[17px]' },
  compact: { rowHeight: 50, gap: 5, face: 'h-10 min-w-11 px-2', text: 'text-[15px]' },
};

export function useTileMetrics(): (typeof METRICS)['regular'] {
  return METRICS[useIsCompactScreen() ? 'compact' : 'regular'];
}

const APPEARANCES = {
  normal: { face: 'border-border bg-surface', edge: 'border', text: 'textPrimary' },
  misplaced: { face: 'border-danger bg-dangerSubtle', edge: 'danger', text: 'dangerText' },
  placeholder: { face: 'border-border bg-border', edge: 'border', text: 'transparent' },
} as const;

interface WordTileProps {
  word: string;
  appearance?: keyof typeof APPEARANCES;
  hint?: string;
  isDisabled?: boolean;
  onPress: () => void;
}

export function WordTile({
  word,
  appearance = 'normal',
  hint,
  isDisabled = false,
  onPress,
}: WordTileProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const metrics = useTileMetrics();
  const { face, edge, text } = APPEARANCES[appearance];
  const isPlaceholder = appearance === 'placeholder';
  const isMisplaced = appearance === 'misplaced';
  return (
    <View aria-hidden={isPlaceholder} style={[tw`justify-center`, { height: metrics.rowHeight }]}>
      <RaisedPressable
        aria-label={isMisplaced ? t('builder.misplacedWord', { word }) : word}
        accessibilityHint={isDisabled ? undefined : hint}
        accessibilityLanguage={isMisplaced ? undefined : 'en'}
        disabled={isDisabled || isPlaceholder}
        haptic="selection"
        edgeColor={edge}
        borderRadius={RADII.tile}
        faceStyle={tw`items-center justify-center border-2 ${metrics.face} ${face}`}
        onPress={onPress}
      >
        <AppText
          variant="headline"
          color={text}
          language="en"
          maxFontSizeMultiplier={1.6}
          style={tw.style(metrics.text, { underline: isMisplaced })}
        >
          {word}
        </AppText>
      </RaisedPressable>
    </View>
  );
}
