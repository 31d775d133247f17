import { screen } from '@testing-library/react-native';
import { formatISO, parseISO, subDays } from 'date-fns';

import { TODAY } from '../../dev/api/fixtures';
import { advanceTime, pressButton } from '../support/actions';
import { answerQuestions, CORRECT_CHOICE, WRONG_CHOICE } from '../support/quiz';
import { PAYWALL_HEADING } from '../support/screens';
import { renderStudyApp } from '../support/study';

const ENTRY = { name: /She blank/ };

async function renderCollection(options = {}) {
  const app = await renderStudyApp(options);
  await pressButton(/^Practice collection/);
  await advanceTime(100);
  return app;
}

test('lists date, source and solved mark, newest first, with past entries locked', async () => {
  await renderCollection();

  expect(screen.getAllByRole('button', ENTRY).map(({ props }) => props.accessibilityLabel)).toEqual(
    [
      'Today’s question, Thu, Jan 21, She blank here since January 21., Santaku オリジナル, Not solved',
      'Wed, Jan 20, She blank here since January 20., Santaku オリジナル, Not solved, Locked',
      'Tue, Jan 19, She blank here since January 19., Santaku オリジナル, Not solved, Locked',
    ],
  );
});

test.each([
  ['a locked entry', /^Wed, Jan 20/],
  ['the footer', 'Unlock past questions'],
])('%s opens the Paywall', async (_name, buttonName) => {
  await renderCollection();

  await pressButton(buttonName);

  expect(await screen.findByRole('heading', PAYWALL_HEADING)).toBeVisible();
});

test.each([
  [
    'a free learner solves today’s question',
    false,
    /Jan 21/,
    CORRECT_CHOICE,
    /21.*Solved · Correct$/,
  ],
  ['a subscriber solves a past one', true, /Jan 19/, WRONG_CHOICE, /19.*Solved · Incorrect$/],
])('%s and returns to the list', async (_name, isSubscribed, entryName, choice, expectedName) => {
  await renderCollection({ isSubscribed });

  await pressButton(entryName);
  await answerQuestions([choice]);

  expect(await screen.findByRole('button', { name: expectedName })).toBeVisible();
});

test('a subscriber sees no lock', async () => {
  await renderCollection({ isSubscribed: true });

  expect(screen.getAllByRole('button', ENTRY)).toHaveLength(3);
  expect(screen.queryByRole('button', { name: /Locked$|^Unlock/ })).toBeNull();
});

test('a carried-over question shows its weekday instead of "Today"', async () => {
  jest.setSystemTime(new Date(`${TODAY}T15:00:00Z`));

  await renderCollection();

  expect(screen.getByText('Thu', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('renders only the visible rows of 1,000 days', async () => {
  await renderCollection({
    arrange: ({ api }) => {
      api.dailyQuestions = Array.from({ length: 1000 }, (_, index) => ({
        ...api.dailyQuestions[0],
        id: `daily-${index}`,
        publishDate: formatISO(subDays(parseISO(TODAY), index), { representation: 'date' }),
      }));
    },
  });

  expect(screen.getByText('20 past questions')).toBeVisible();
  expect(screen.getAllByRole('button', ENTRY).length).toBeLessThan(30);
});

test.each([
  [1, 'Your collection grows every day'],
  [0, 'No questions yet'],
])('a collection of %i says "%s"', async (entryCount, expectedText) => {
  await renderCollection({ arrange: ({ api }) => api.dailyQuestions.splice(entryCount) });

  expect(screen.getByText(expectedText)).toBeVisible();
});
