import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown, LinearTransition } from 'react-native-reanimated';

import { AppText } from '@/components/ui/AppText';
import { useEntrance } from '@/components/ui/useEntrance';
import type { BuilderAnswer, Tile } from '@/domain/sentenceBuilder';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import { DURATIONS_MS } from '@/lib/themeTokens';

import { useTileMetrics, WordTile } from './WordTile';

const SLIDE = FadeInDown.duration(DURATIONS_MS.selection);
const REFLOW = LinearTransition.duration(DURATIONS_MS.selection);

interface AnswerLinesProps {
  tiles: readonly Tile[];
  minHeight: number;
  /** Locks the tiles and marks the misplaced ones. */
  answer?: BuilderAnswer;
  onRemove: (tile: Tile) => void;
}

export function AnswerLines({
  tiles,
  minHeight,
  answer,
  onRemove,
}: AnswerLinesProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { rowHeight, gap } = useTileMetrics();
  const [lineCount, setLineCount] = useState(1);
  const entrance = useEntrance(SLIDE);
  return (
    <View
      role="group"
      aria-label={t('builder.answer')}
      onLayout={(event) => setLineCount(Math.round(event.nativeEvent.layout.height / rowHeight))}
      style={[
        tw`flex-row flex-wrap content-start`,
        { columnGap: gap, minHeight: Math.max(minHeight, rowHeight) },
      ]}
    >
      <View style={tw`absolute inset-0 overflow-hidden`}>
        {Array.from({ length: lineCount }, (_, index) => (
          <View key={index} style={[tw`border-b-2 border-border`, { height: rowHeight }]} />
        ))}
      </View>
      {tiles.length === 0 && (
        <View style={[tw`justify-center`, { minHeight: rowHeight }]}>
          <AppText variant="note" color="textSecondary">
            {t('builder.placeholder')}
          </AppText>
        </View>
      )}
      {tiles.map((tile) => (
        <Animated.View key={tile.id} entering={entrance} layout={REFLOW}>
          <WordTile
            word={tile.word}
            appearance={answer?.misplacedTileIds.includes(tile.id) ? 'misplaced' : 'normal'}
            hint={t('builder.removeHint')}
            isDisabled={answer !== undefined}
            onPress={() => onRemove(tile)}
          />
        </Animated.View>
      ))}
    </View>
  );
}
