import { screen } from '@testing-library/react-native';

import { TODAY } from '../../dev/api/fixtures';
import { pressButton, pressControl } from '../support/actions';
import { PAYWALL_HEADING } from '../support/screens';
import { createProgress, expectRunStart, renderStudyApp, storeAttempts } from '../support/study';

const SECTION = {
  id: 'chapter-1-section-2',
  chapterId: 'chapter-1',
  chapterOrder: 1,
  title: '完了形',
  titleEn: 'Perfect forms',
  answeredCount: 8,
  correctCount: 1,
  isLocked: false,
};

async function renderProgress(overrides = {}, arrange = (_app) => undefined) {
  await renderStudyApp({
    arrange: (app) => {
      app.api.progress = createProgress(overrides);
      arrange(app);
    },
  });
  await pressControl('tab', 'Progress');
}

test('a free learner sees the streak and the study days', async () => {
  await renderProgress({ studyDays: ['2027-01-20', TODAY], currentStreak: 2, longestStreak: 9 });

  expect(screen.getByLabelText('2-day streak, Your best is 9 days')).toBeVisible();
  expect(screen.getByLabelText('Jan 20, Studied')).toBeVisible();
  expect(screen.getByLabelText('Jan 21, Today, Studied')).toBeVisible();
});

test('the calendar goes back as far as the first study month', async () => {
  await renderProgress({ studyDays: ['2026-12-24', TODAY] });

  await pressButton('Previous month');

  expect(screen.getByLabelText('Dec 24, Studied')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test('the totals show answered questions, score and mastered chapters', async () => {
  await renderProgress({ answeredCount: 40, correctCount: 30 }, (app) =>
    storeAttempts(app, 'chapter-1', Array(30).fill(true)),
  );

  expect(screen.getByLabelText('Answered 40')).toBeVisible();
  expect(screen.getByLabelText('Score 75 %')).toBeVisible();
  expect(screen.getByLabelText('Mastered 1 / 3')).toBeVisible();
});

test('a mastery tile opens its chapter', async () => {
  await renderProgress({}, (app) => storeAttempts(app, 'chapter-1', [true, false]));

  await pressButton('Chapter 1: Tense, 1 of 30 correct');

  expect(await screen.findByRole('button', { name: /^1-1 Tense 1/ })).toBeVisible();
});

test('a locked mastery tile opens the Paywall', async () => {
  await renderProgress();

  await pressButton('Chapter 2: Voice, 0 of 30 correct, Locked');

  expect(await screen.findByRole('heading', PAYWALL_HEADING)).toBeVisible();
});

test('a low-accuracy section shows its rounded score', async () => {
  await renderProgress({ lowAccuracySections: [SECTION] });

  expect(screen.getByRole('button', { name: 'Chapter 1, Perfect forms, Score 13%' })).toBeVisible();
});

test('the low-accuracy drill asks 10 questions', async () => {
  await renderProgress({ lowAccuracySections: [SECTION] });

  await pressButton('Drill 10 questions');

  await expectRunStart('in room 1-1', 10);
});

test('the drill opens the Paywall when every low-accuracy section is locked', async () => {
  await renderProgress({ lowAccuracySections: [{ ...SECTION, isLocked: true }] });

  await pressButton('Drill 10 questions');

  expect(await screen.findByRole('heading', PAYWALL_HEADING)).toBeVisible();
});

test('there is no drill without a low-accuracy section', async () => {
  await renderProgress();

  expect(screen.getByText('No weak spots so far')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Drill 10 questions' })).toBeNull();
});

test('a learner with no attempts can start the first chapter', async () => {
  await renderProgress({ studyDays: [], currentStreak: 0 });

  await pressButton('Start chapter 1');

  await expectRunStart('in room 1-1', 30);
});
