import { createChoiceAnswer, getAttemptMode } from '@/domain/quizSession';

const QUESTION = { correctIndex: 1 };

describe('createChoiceAnswer', () => {
  test('accepts a choice just before the limit', () => {
    expect(createChoiceAnswer(QUESTION, 1, 2999, 3000)).toEqual({
      verdict: 'correct',
      chosenIndex: 1,
      msTaken: 2999,
    });
  });

  test.each([3000, 3400])('turns a choice at %i ms of 3000 into a timeout', (elapsedMs) => {
    expect(createChoiceAnswer(QUESTION, 1, elapsedMs, 3000)).toEqual({
      verdict: 'timeout',
      chosenIndex: null,
      msTaken: 3000,
    });
  });

  test('never times out without a limit', () => {
    expect(createChoiceAnswer(QUESTION, 0, 600_000, null).verdict).toBe('wrong');
  });
});

test.each([
  [{ type: 'chapter', mode: 'order' }, 'order'],
  [{ type: 'chapter', mode: 'random' }, 'random'],
  [{ type: 'daily', isToday: false }, 'daily'],
  [{ type: 'review' }, 'review'],
  [{ type: 'mixedDrill' }, 'random'],
  [{ type: 'lowAccuracyDrill' }, 'random'],
])('getAttemptMode of %j is %s', (origin, expectedMode) => {
  expect(getAttemptMode(origin)).toBe(expectedMode);
});
