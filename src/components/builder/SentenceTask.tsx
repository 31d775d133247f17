import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import type { Question } from '@/api/generated';
import { SlideIn } from '@/components/quiz/SlideIn';
import { useStopwatch } from '@/components/quiz/useStopwatch';
import { Screen } from '@/components/ui/Screen';
import {
  createShuffledTiles,
  gradeTiles,
  type BuilderAnswer,
  type Tile,
} from '@/domain/sentenceBuilder';
import { usePreloadAudio } from '@/hooks/useSentenceAudio';
import { useTheme } from '@/lib/theme';

import { AnswerLines } from './AnswerLines';
import { BuilderControls } from './BuilderControls';
import { TranslationPrompt } from './TranslationPrompt';
import { useOverflowDetection } from './useOverflowDetection';
import { VerdictPanel } from './VerdictPanel';
import { WordBank } from './WordBank';

interface SentenceTaskProps {
  header: ReactNode;
  question: Question;
  answer?: BuilderAnswer;
  onAnswer: (answer: BuilderAnswer) => void;
  onNext: () => void;
}

/** One sentence, from its shuffled tiles to its verdict. */
export function SentenceTask({
  header,
  question,
  answer,
  onAnswer,
  onNext,
}: SentenceTaskProps): ReactElement {
  const { tw } = useTheme();
  const stopwatch = useStopwatch();
  const [tiles] = useState(() => createShuffledTiles(question.fullSentence));
  const [placedTiles, setPlacedTiles] = useState<Tile[]>([]);
  const [bankHeight, setBankHeight] = useState(0);
  const scrollViewRef = useRef<ScrollView>(null);
  // Where the screen cannot hold every word twice, the answer grows as the bank shrinks.
  const { hasOverflowed, scrollViewProps } = useOverflowDetection();
  usePreloadAudio(question.audioUrl);

  function placeTile(tile: Tile): void {
    setPlacedTiles((current) => (current.includes(tile) ? current : [...current, tile]));
  }

  function removeTile(tile: Tile): void {
    setPlacedTiles((current) => current.filter((placedTile) => placedTile !== tile));
  }

  function checkSentence(): void {
    onAnswer(gradeTiles(question.fullSentence, placedTiles, stopwatch.getElapsedMs()));
  }

  const controls = (
    <BuilderControls
      canClear={placedTiles.length > 0}
      canCheck={placedTiles.length === tiles.length}
      onClear={() => setPlacedTiles([])}
      onCheck={checkSentence}
    />
  );

  return (
    <Screen header={header} footer={!answer && controls}>
      <SlideIn>
        <ScrollView ref={scrollViewRef} contentContainerStyle={tw`grow`} {...scrollViewProps}>
          <View style={tw`grow gap-1 px-5 pb-2`}>
            <TranslationPrompt question={question} verdict={answer?.verdict} />
            <AnswerLines
              tiles={placedTiles}
              minHeight={hasOverflowed ? 0 : bankHeight}
              answer={answer}
              onRemove={removeTile}
            />
          </View>
          {answer ? (
            <View onLayout={() => scrollViewRef.current?.scrollToEnd({ animated: false })}>
              <VerdictPanel question={question} verdict={answer.verdict} onNext={onNext} />
            </View>
          ) : (
            <View style={tw`px-5 pb-2`}>
              <WordBank
                tiles={tiles}
                placedTiles={placedTiles}
                hasPlaceholders={!hasOverflowed}
                onPlace={placeTile}
                onHeightChange={setBankHeight}
              />
            </View>
          )}
        </ScrollView>
      </SlideIn>
    </Screen>
  );
}
