import { screen } from '@testing-library/react-native';

import { HttpError } from '../../dev/api/state';
import { pressButton, pressControl } from '../support/actions';
import { answerQuestions, CORRECT_CHOICE, pressAfterLock, WRONG_CHOICE } from '../support/quiz';
import { setOnline } from '../support/renderApp';
import { PAYWALL_HEADING } from '../support/screens';
import { expectRunStart, renderStudyApp, storeAttempts } from '../support/study';

async function renderChapter(arrange = (_app) => undefined) {
  const app = await renderStudyApp({ arrange });
  await pressButton(/^Chapter 1: /);
  return app;
}

async function renderChapterAt(resumeIndex) {
  const app = await renderChapter(({ api }) => (api.resumeIndex = resumeIndex));
  await screen.findByRole('button', { name: 'Start in order' });
  return app;
}

afterEach(() => jest.spyOn(Math, 'random').mockRestore());

test('shows the score and the latest results of each section', async () => {
  await renderChapter((app) => storeAttempts(app, 'chapter-1', [true, false, true]));

  expect(await screen.findByRole('button', { name: '1-1 Tense 1, 2 of 3 correct' })).toBeVisible();
  expect(screen.getByRole('button', { name: '1-2 Tense 2, Not started' })).toBeVisible();
  expect(screen.getByLabelText('Score 67%')).toBeVisible();
});

test.each([
  ['continues after the last in-order answer', 12, '10', 'questions 13–22', 13, 10],
  ['stops at the end of the chapter', 25, '20', 'questions 26–30', 26, 5],
  ['can ask the last question alone', 29, '10', 'question 30', 30, 1],
  ['starts at the first question for All', 12, 'All', 'questions 1–30', 1, 30],
])('Start in order %s', async (_name, resumeIndex, runLength, range, firstNumber, total) => {
  await renderChapterAt(resumeIndex);

  await pressControl('radio', runLength);
  expect(screen.getByText(`In order: ${range}`)).toBeVisible();
  await pressButton('Start in order');

  await expectRunStart(`in room 1-${firstNumber}`, total);
});

test('a run to the end of the chapter wraps the range, even before it is sent', async () => {
  const app = await renderChapterAt(29);
  await pressButton('Start in order');
  await setOnline(app, false);

  await answerQuestions([CORRECT_CHOICE]);
  await pressAfterLock('Back to chapter');

  expect(await screen.findByText('In order: questions 1–10')).toBeVisible();
});

test('a section starts its 10 questions', async () => {
  await renderChapterAt(0);

  await pressButton(/^1-2 /);

  await expectRunStart('in room 1-11', 10);
});

test('Random shuffles the whole chapter and then takes the count', async () => {
  await renderChapterAt(0);
  // The first swap of Fisher–Yates moves question 30 to index 0, and the others change nothing.
  jest.spyOn(Math, 'random').mockReturnValue(0.999).mockReturnValueOnce(0);

  await pressButton('Random');

  await expectRunStart('in room 1-30', 10);
});

test('the sections show the results of a finished run', async () => {
  await renderChapterAt(28);
  await pressButton('Start in order');

  await answerQuestions([CORRECT_CHOICE, WRONG_CHOICE]);
  await pressAfterLock('Back to chapter');

  expect(await screen.findByRole('button', { name: '1-3 Tense 3, 1 of 2 correct' })).toBeVisible();
});

test('the title shows while the sections load', async () => {
  await renderChapter(({ api }) => api.holdRoute('GET /chapters/{id}'));

  expect(screen.getByRole('heading', { name: 'Tense' })).toBeVisible();
  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a failed load offers Retry and Back', async () => {
  await renderChapter(({ api }) => api.failRoute('GET /chapters/{id}/questions'));

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Back' })).toBeVisible();
});

test('a chapter that the server refuses opens the Paywall', async () => {
  await renderChapter(({ api }) =>
    api.failRoute('GET /chapters/{id}', new HttpError(403, 'subscription_required')),
  );

  expect(await screen.findByRole('heading', PAYWALL_HEADING)).toBeVisible();
});

test('a chapter without questions cannot be started', async () => {
  await renderChapter(({ api }) => (api.chapters[0].sections = []));

  expect(await screen.findByText('This chapter has no questions yet')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start in order' })).toBeNull();
});
