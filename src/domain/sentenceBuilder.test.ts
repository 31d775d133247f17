import { createShuffledTiles, gradeTiles, selectRunQuestions } from './sentenceBuilder';

const getWords = (tiles) => tiles.map(({ word }) => word);
const createTiles = (text) => text.split(' ').map((word, id) => ({ id, word }));

test('the tiles are the words of the sentence with their punctuation', () => {
  const tiles = createShuffledTiles('If I go, I pay.');

  expect(getWords(tiles).sort()).toEqual(['I', 'I', 'If', 'go,', 'pay.']);
});

test('the tiles are out of order when the shuffle moves nothing', () => {
  const tiles = createShuffledTiles('She has left.', () => 0.999);

  expect(getWords(tiles).join(' ')).not.toBe('She has left.');
});

test('the tiles are out of order when the shuffle only swaps repeated words', () => {
  const randomValues = [0, 0.999];

  const tiles = createShuffledTiles('on and on', () => randomValues.shift());

  expect(getWords(tiles).join(' ')).not.toBe('on and on');
});

test('repeated words are interchangeable', () => {
  const [first, second, third, fourth, fifth] = createTiles('If I go, I pay.');

  const answer = gradeTiles('If I go, I pay.', [first, fourth, third, second, fifth], 1500);

  expect(answer).toEqual({ verdict: 'correct', msTaken: 1500, misplacedTileIds: [] });
});

test('one word out of position marks only that word', () => {
  const tiles = createTiles('She been to Kyoto has twice.');

  const answer = gradeTiles('She has been to Kyoto twice.', tiles, 0);

  expect(answer).toMatchObject({ verdict: 'wrong', misplacedTileIds: [4] });
});

test.each([
  [30, 10],
  [4, 4],
])('a chapter of %i questions gives a run of %i distinct ones', (questionCount, expectedCount) => {
  const questions = Array.from({ length: questionCount }, (_, index) => index);

  expect(new Set(selectRunQuestions(questions)).size).toBe(expectedCount);
});
