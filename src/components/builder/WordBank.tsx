import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Tile } from '@/domain/sentenceBuilder';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

import { useTileMetrics, WordTile } from './WordTile';

interface WordBankProps {
  tiles: readonly Tile[];
  placedTiles: readonly Tile[];
  /** Keeps the space of each placed tile, so that the others do not move. */
  hasPlaceholders: boolean;
  onPlace: (tile: Tile) => void;
  onHeightChange: (height: number) => void;
}

export function WordBank({
  tiles,
  placedTiles,
  hasPlaceholders,
  onPlace,
  onHeightChange,
}: WordBankProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { gap } = useTileMetrics();
  const visibleTiles = tiles.filter((tile) => hasPlaceholders || !placedTiles.includes(tile));
  return (
    <View
      role="group"
      aria-label={t('builder.wordBank')}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[tw`flex-row flex-wrap justify-center`, { columnGap: gap }]}
    >
      {visibleTiles.map((tile) => (
        <WordTile
          key={tile.id}
          word={tile.word}
          appearance={placedTiles.includes(tile) ? 'placeholder' : 'normal'}
          hint={t('builder.addHint')}
          onPress={() => onPlace(tile)}
        />
      ))}
    </View>
  );
}
