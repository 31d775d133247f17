import { screen } from '@testing-library/react-native';

import { ACTIVE_ENTITLEMENT, createQuestion, TODAY } from '../../dev/api/fixtures';
import { advanceTime, pressButton, pullToRefresh } from '../support/actions';
import { answerQuestions, CORRECT_CHOICE, WRONG_CHOICE } from '../support/quiz';
import { returnToForeground, setOnline } from '../support/renderApp';
import { findButton, PAYWALL_HEADING } from '../support/screens';
import { createProgress, expectRunStart, renderStudyApp, storeAttempts } from '../support/study';

describe('the chapter list', () => {
  test('locks every chapter but the first for a free learner', async () => {
    await renderStudyApp();

    expect(await findButton('Chapter 1: Tense, 30 questions, Not started')).toBeVisible();
    expect(screen.getAllByRole('button', { name: /^Chapter.*Locked$/ })).toHaveLength(2);
  });

  test('has no lock and no upsell for a subscriber', async () => {
    await renderStudyApp({ isSubscribed: true });

    expect(await findButton('Chapter 3: Modals, 30 questions, Not started')).toBeVisible();
    expect(screen.queryByRole('button', { name: /Locked$|^Unlock/ })).toBeNull();
  });

  test('shows correct out of answered', async () => {
    await renderStudyApp({
      arrange: (app) => storeAttempts(app, 'chapter-1', [true, false, true]),
    });

    expect(await findButton('Chapter 1: Tense, 30 questions, 2 of 3 correct')).toBeVisible();
  });

  test('marks a mastered chapter', async () => {
    await renderStudyApp({
      arrange: (app) => storeAttempts(app, 'chapter-1', Array(30).fill(true)),
    });

    expect(await findButton(/^Chapter 1: .*Mastered$/)).toBeVisible();
  });

  test.each([
    ['a locked chapter', /^Chapter 2: /],
    ['the upsell row', /^Unlock 2 more chapters/],
  ])('opens the Paywall from %s', async (_name, buttonName) => {
    await renderStudyApp();

    await pressButton(buttonName);

    expect(await screen.findByRole('heading', PAYWALL_HEADING)).toBeVisible();
  });

  test.each([
    [false, /Try everything free for 3 days$/],
    [true, /With past questions and Review$/],
  ])('offers the trial according to trialUsed %s', async (trialUsed, expectedName) => {
    await renderStudyApp({
      arrange: ({ api }) => (api.entitlement = { ...api.entitlement, trialUsed }),
    });

    expect(await findButton(expectedName)).toBeVisible();
  });
});

describe('the daily card', () => {
  test.each([
    [CORRECT_CHOICE, 'Correct'],
    [WRONG_CHOICE, 'Incorrect'],
  ])('is Solved with its verdict after the answer "%s"', async (choice, verdict) => {
    await renderStudyApp();

    await pressButton('Solve it');
    await answerQuestions([choice]);

    expect(await findButton(`Today’s question, Solved, ${verdict}, Explanation`)).toBeVisible();
  });

  test('is Solved while the answer is still unsent', async () => {
    const app = await renderStudyApp();
    await pressButton('Solve it');
    await setOnline(app, false);

    await answerQuestions([CORRECT_CHOICE]);

    expect(await findButton(/^Today’s question, Solved/)).toBeVisible();
    expect(app.api.attempts).toEqual([]);
  });

  test('lowers the practice count while its answer is still unsent', async () => {
    const app = await renderStudyApp({ isSubscribed: true });
    await pressButton('Solve it');
    await setOnline(app, false);

    await answerQuestions([CORRECT_CHOICE]);

    expect(await findButton('Practice collection, 2 to solve')).toBeVisible();
  });

  test('shows the new day’s question on foreground', async () => {
    const { api } = await renderStudyApp();
    api.dailyQuestions.unshift(createQuestion({ sentence: 'She ___ here since January 22.' }));

    await returnToForeground();

    expect(await screen.findByLabelText('She blank here since January 22.')).toBeVisible();
  });

  test('opens the explanation once solved', async () => {
    await renderStudyApp();
    await pressButton('Solve it');
    await answerQuestions([WRONG_CHOICE]);

    await pressButton(/^Today’s question, Solved/);

    expect(await screen.findByText('Source: Santaku オリジナル')).toBeVisible();
  });

  test('shows the own date of a carried-over question', async () => {
    jest.setSystemTime(new Date(`${TODAY}T15:00:00Z`));

    await renderStudyApp();

    expect(await screen.findByText('From Jan 21')).toBeVisible();
  });

  test('gives way to the first chapter when no question is scheduled', async () => {
    await renderStudyApp({ arrange: ({ api }) => (api.dailyQuestions = []) });

    expect(await screen.findByText('No daily question yet')).toBeVisible();
    expect(await findButton('Start from question 1')).toBeVisible();
  });
});

describe('starting a run', () => {
  test('Continue asks the rest of the current chapter in one tap', async () => {
    const resume = { chapterId: 'chapter-2', resumeIndex: 18 };
    await renderStudyApp({
      isSubscribed: true,
      arrange: ({ api }) => (api.progress = createProgress({ resume })),
    });

    await pressButton('Resume from question 19, Chapter 2: Voice');

    await expectRunStart('in room 2-19', 12);
  });

  test('a finished chapter shows its full progress and starts again at question 1', async () => {
    await renderStudyApp({
      arrange: (app) => {
        app.api.dailyQuestions = [];
        storeAttempts(app, 'chapter-1', Array(30).fill(true));
      },
    });
    expect(await screen.findByLabelText('30 of 30 done')).toBeVisible();

    await pressButton('Go through it again');

    await expectRunStart('in room 1-1', 30);
  });

  test('the mixed drill asks 20 questions', async () => {
    await renderStudyApp();

    await pressButton(/^Mixed drill/);

    await expectRunStart('in room 1-1', 20);
  });

  test('a drill that fails to load says why', async () => {
    const { api } = await renderStudyApp();
    api.failRoute('GET /drills/mixed', 'offline');

    await pressButton(/^Mixed drill/);

    expect(await screen.findByText('Connection required')).toBeOnTheScreen();
  });

  test('a drill without questions says so', async () => {
    await renderStudyApp({ arrange: ({ api }) => (api.mixedDrill = []) });

    await pressButton(/^Mixed drill/);

    expect(await screen.findByText('There are no questions to ask right now')).toBeOnTheScreen();
  });

  test('a drill that loads after the learner has left Home does not start', async () => {
    const { api } = await renderStudyApp();
    const releaseDrill = api.holdRoute('GET /drills/mixed');
    await pressButton(/^Mixed drill/);
    await pressButton(/^Chapter 1: /);

    releaseDrill();
    await advanceTime(100);

    expect(await findButton('Start in order')).toBeVisible();
  });
});

test('the streak opens Progress', async () => {
  await renderStudyApp({
    arrange: ({ api }) => (api.progress = createProgress({ currentStreak: 12 })),
  });

  await pressButton('12-day streak');

  expect(screen.getByRole('tab', { name: 'Progress' })).toBeSelected();
});

test('a free learner sees the review count on Home and on the tab', async () => {
  await renderStudyApp({ arrange: ({ api }) => api.addReviewItem('chapter-1-question-1') });

  expect(await findButton('Review, 1 saved, Locked')).toBeVisible();
  expect(screen.getByRole('tab', { name: 'Review, 1 saved' })).toBeVisible();
});

describe('loading', () => {
  test.each([
    ['a pull', pullToRefresh],
    ['a return to the foreground', returnToForeground],
  ])('%s refreshes the content and the access', async (_name, refresh) => {
    const { api } = await renderStudyApp();
    api.entitlement = ACTIVE_ENTITLEMENT;

    await refresh();

    expect(await findButton(/^Chapter 2: .*Not started$/)).toBeVisible();
    expect(await findButton('Review, 0 saved')).toBeVisible();
  });

  test('a failed pull says so and keeps the content', async () => {
    const { api } = await renderStudyApp();
    api.failRoute('GET /chapters');

    await pullToRefresh();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
    expect(await findButton(/^Chapter 1: /)).toBeVisible();
  });

  test('a skeleton shows until the chapters arrive', async () => {
    await renderStudyApp({ arrange: ({ api }) => api.holdRoute('GET /chapters') });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });
});
