import {
  countVerdicts,
  estimateMinutes,
  findResumeTarget,
  getOrderedRange,
  selectRandomQuestions,
} from './chapterRun';

const QUESTIONS = Array.from({ length: 30 }, (_, index) => index);

const createChapter = (id, overrides = {}) => ({
  id,
  isLocked: false,
  questionCount: 30,
  ...overrides,
});

test.each([
  ['continues at the resume index', 12, 10, 12, 22],
  ['stops at the end of the chapter', 25, 20, 25, 30],
  ['wraps after the end of the chapter', 30, 10, 0, 10],
  ['starts at the first question for "all"', 12, 'all', 0, 30],
])('an ordered range %s', (_name, resumeIndex, runLength, startIndex, endIndex) => {
  expect(getOrderedRange(30, resumeIndex, runLength)).toEqual({ startIndex, endIndex });
});

test.each([
  [10, 10],
  [20, 20],
  ['all', 30],
])('a random run of length %s has %i distinct questions', (runLength, expectedCount) => {
  expect(new Set(selectRandomQuestions(QUESTIONS, runLength)).size).toBe(expectedCount);
});

test('random runs of 10 draw on the whole chapter', () => {
  const runs = Array.from({ length: 100 }, () => selectRandomQuestions(QUESTIONS, 10));

  expect(new Set(runs.flat()).size).toBe(30);
});

test('the resume target is the resume point', () => {
  const chapters = [createChapter('a'), createChapter('b')];

  expect(findResumeTarget(chapters, { chapterId: 'b', resumeIndex: 7 })).toEqual({
    chapter: chapters[1],
    resumeIndex: 7,
  });
});

test.each([
  ['there is no resume point', null],
  ['its chapter is locked', { chapterId: 'b', resumeIndex: 7 }],
])('the resume target is the start of the first open chapter when %s', (_name, resume) => {
  const chapters = [createChapter('a'), createChapter('b', { isLocked: true })];

  expect(findResumeTarget(chapters, resume)).toEqual({ chapter: chapters[0], resumeIndex: 0 });
});

test('a chapter without questions is not a resume target', () => {
  expect(findResumeTarget([createChapter('a', { questionCount: 0 })], null)).toBeNull();
});

test('the time estimate rounds up to a whole minute', () => {
  expect([1, 12, 13].map(estimateMinutes)).toEqual([1, 3, 4]);
});

test('a timeout counts as answered and not correct', () => {
  const results = ['correct', 'wrong', 'timeout', null].map((verdict) => ({ verdict }));

  expect(countVerdicts(results)).toEqual({ answeredCount: 3, correctCount: 1 });
});
