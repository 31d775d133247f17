import { applyToChapter, applyToDailyQuestion, applyToResults } from './pendingResults';

const createEntry = (questionId, isCorrect, attempt = {}) => ({
  type: 'attempt',
  isCorrect,
  attempt: { questionId, chosenIndex: 2, mode: 'order', isRetry: false, ...attempt },
});

const CHAPTER = {
  resumeIndex: 0,
  sections: [{ questions: ['a', 'b', 'c'].map((id) => ({ id, verdict: null })) }],
};

test('the latest pending attempt decides the verdict', () => {
  const entries = [createEntry('a', true), createEntry('a', false, { chosenIndex: null })];

  expect(applyToResults([{ id: 'a', verdict: null }], entries)).toEqual([
    { id: 'a', verdict: 'timeout' },
  ]);
});

test('a pending attempt solves the daily question', () => {
  const daily = { question: { id: 'a' }, verdict: null, chosenIndex: null };

  expect(applyToDailyQuestion(daily, [createEntry('a', false)])).toMatchObject({
    verdict: 'wrong',
    chosenIndex: 2,
  });
});

test('chapter totals count each question once', () => {
  const entries = [createEntry('a', false), createEntry('b', false), createEntry('a', true)];

  expect(applyToChapter(CHAPTER, entries)).toMatchObject({ answeredCount: 2, correctCount: 1 });
});

test.each([
  ['follows an in-order attempt', createEntry('b', true), 2],
  ['wraps after the last question', createEntry('c', true), 0],
  ['ignores a random attempt', createEntry('b', true, { mode: 'random' }), 1],
  ['ignores a retry', createEntry('b', true, { isRetry: true }), 1],
  ['ignores another chapter', createEntry('z', true), 1],
])('the resume index %s', (_name, entry, expectedIndex) => {
  expect(applyToChapter(CHAPTER, [createEntry('a', true), entry]).resumeIndex).toBe(expectedIndex);
});
