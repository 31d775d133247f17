import { getChapterScores, getScore, getScoreLevel, getScorePercent } from '@/domain/score';

const createAnswers = (...verdicts) => verdicts.map((verdict) => ({ verdict, msTaken: 1500 }));

test.each([
  [1, 8, 13],
  [2, 3, 67],
  [29, 200, 15],
  [0, 0, 0],
])('%i correct of %i is %i percent', (correctCount, answeredCount, expectedPercent) => {
  expect(getScorePercent(correctCount, answeredCount)).toBe(expectedPercent);
});

test('a timeout counts as answered and wrong', () => {
  expect(getScore(createAnswers('correct', 'timeout'))).toMatchObject({
    correctCount: 1,
    answeredCount: 2,
    percent: 50,
  });
});

test('the total time is the sum of the answer times', () => {
  expect(getScore(createAnswers('correct', 'wrong', 'timeout')).totalMs).toBe(4500);
});

test.each([
  [10, 10, 'perfect'],
  [299, 300, 'high'],
  [8, 10, 'high'],
  [79, 100, 'middle'],
  [4, 10, 'low'],
])('%i correct of %i has the level %s', (correctCount, answeredCount, expectedLevel) => {
  const percent = getScorePercent(correctCount, answeredCount);

  expect(getScoreLevel({ correctCount, answeredCount, percent })).toBe(expectedLevel);
});

test('chapter scores cover only the chapters asked, in chapter order', () => {
  const run = {
    items: [{ chapterId: '03' }, { chapterId: '01' }, { chapterId: '03' }],
    answers: createAnswers('correct', 'wrong', 'timeout'),
  };

  expect(getChapterScores(run, [{ id: '01' }, { id: '02' }, { id: '03' }])).toMatchObject([
    { chapter: { id: '01' }, score: { correctCount: 0, answeredCount: 1 } },
    { chapter: { id: '03' }, score: { correctCount: 1, answeredCount: 2 } },
  ]);
});
