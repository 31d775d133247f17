import { createRun, getChoiceVerdict, getWrongItems, reduceRun } from '@/domain/quiz';

const CORRECT = { verdict: 'correct', msTaken: 1000 };
const WRONG = { verdict: 'wrong', msTaken: 2000 };
const TIMEOUT = { verdict: 'timeout', msTaken: 3000 };

function completeItems(run, answers) {
  return answers
    .flatMap((answer, index) => [
      { type: 'answer', index, answer },
      { type: 'next', index },
    ])
    .reduce(reduceRun, run);
}

describe('createRun', () => {
  test('starts at the first question', () => {
    expect(createRun(['a', 'b'])).toMatchObject({ phase: 'question', index: 0, answers: [] });
  });

  test('rejects an empty list', () => {
    expect(() => createRun([])).toThrow(RangeError);
  });
});

describe('reduceRun', () => {
  test('an answer leads to the explanation', () => {
    const run = reduceRun(createRun(['a']), { type: 'answer', index: 0, answer: WRONG });

    expect(run).toMatchObject({ phase: 'explanation', index: 0, answers: [WRONG] });
  });

  test('next leads to the following question', () => {
    const run = completeItems(createRun(['a', 'b']), [CORRECT]);

    expect(run).toMatchObject({ phase: 'question', index: 1 });
  });

  test('next after the last question leads to the result', () => {
    expect(completeItems(createRun(['a', 'b']), [CORRECT, WRONG]).phase).toBe('result');
  });

  test('ignores a second answer to the same question', () => {
    const run = reduceRun(createRun(['a']), { type: 'answer', index: 0, answer: TIMEOUT });

    expect(reduceRun(run, { type: 'answer', index: 0, answer: CORRECT })).toBe(run);
  });

  test('ignores a late answer to the previous question', () => {
    const run = completeItems(createRun(['a', 'b']), [CORRECT]);

    expect(reduceRun(run, { type: 'answer', index: 0, answer: TIMEOUT })).toBe(run);
  });

  test('ignores next before an answer', () => {
    const run = createRun(['a', 'b']);

    expect(reduceRun(run, { type: 'next', index: 0 })).toBe(run);
  });
});

test('getWrongItems lists wrong and timed-out items in the order asked', () => {
  const run = completeItems(createRun(['a', 'b', 'c']), [TIMEOUT, CORRECT, WRONG]);

  expect(getWrongItems(run).map(({ item }) => item)).toEqual(['a', 'c']);
});

test.each([
  [0, 'correct'],
  [2, 'wrong'],
  [null, 'timeout'],
])('getChoiceVerdict of choice %s against answer 0 is %s', (chosenIndex, expectedVerdict) => {
  expect(getChoiceVerdict(chosenIndex, 0)).toBe(expectedVerdict);
});
