import { diffArrays } from 'diff';

import type { Answer } from './quiz';
import { splitWords } from './sentence';
import { shuffle } from './shuffle';

const SENTENCES_PER_RUN = 10;

export interface Tile {
  id: number;
  word: string;
}

export interface BuilderAnswer extends Answer {
  misplacedTileIds: number[];
}

export function selectRunQuestions<Item>(questions: readonly Item[]): Item[] {
  return shuffle(questions).slice(0, SENTENCES_PER_RUN);
}

/** The tiles never spell `sentence`, unless all of its words are identical. */
export function createShuffledTiles(sentence: string, getRandom = Math.random): Tile[] {
  const words = splitWords(sentence);
  const shuffledWords = shuffle(words, getRandom);
  if (shuffledWords.every((word, index) => word === words[index])) {
    shuffledWords.push(...shuffledWords.splice(0, 1));
  }
  return shuffledWords.map((word, id) => ({ id, word }));
}

/**
 * Returns the fewest tiles that must move to spell `sentence`. Tiles are compared by word, so
 * repeated words are interchangeable.
 */
function findMisplacedTiles(sentence: string, placedTiles: readonly Tile[]): Tile[] {
  const expectedTiles = splitWords(sentence).map((word, id) => ({ id, word }));
  return diffArrays(expectedTiles, [...placedTiles], {
    comparator: (left, right) => left.word === right.word,
  })
    .filter((change) => change.added)
    .flatMap((change) => change.value);
}

/** `placedTiles` must contain every tile of `sentence`. */
export function gradeTiles(
  sentence: string,
  placedTiles: readonly Tile[],
  msTaken: number,
): BuilderAnswer {
  const misplacedTileIds = findMisplacedTiles(sentence, placedTiles).map(({ id }) => id);
  return {
    verdict: misplacedTileIds.length === 0 ? 'correct' : 'wrong',
    msTaken,
    misplacedTileIds,
  };
}
