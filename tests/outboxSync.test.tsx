import { act, screen, waitFor } from '@testing-library/react-native';

import { endSession, startSession } from '@/store/auth';

import { TODAY } from '../dev/api/fixtures';
import { HttpError } from '../dev/api/state';
import { advanceTime, enqueueAnswer, pressButton, pullToRefresh } from './support/actions';
import { answerQuestions, CORRECT_CHOICE, pressAfterLock, renderRun } from './support/quiz';
import { restartApp, returnToForeground, setOnline } from './support/renderApp';
import { findButton, findWelcome, renderHome } from './support/screens';

const answerDailyWrongly = (app) =>
  enqueueAnswer(app, { questionId: `daily-${TODAY}`, chosenIndex: 0, mode: 'daily' });

test('a stored answer stays visible while the refetch is pending', async () => {
  const app = await renderHome();
  app.api.holdRoute('GET /daily/today');
  app.api.holdRoute('GET /review/summary');

  await answerDailyWrongly(app);
  await advanceTime(100);

  expect(app.api.attempts).toHaveLength(1);
  expect(screen.getByText('Solved')).toBeOnTheScreen();
  expect(screen.getByText('1 saved')).toBeOnTheScreen();
});

test('progress is refetched once per run, after its last answer', async () => {
  const { api } = await renderRun();

  await answerQuestions([CORRECT_CHOICE]);
  expect(api.getRequests('GET /progress')).toHaveLength(1);
  await answerQuestions([CORRECT_CHOICE]);

  expect(api.getRequests('GET /progress')).toHaveLength(2);
});

test('an unsent answer is stored after a restart', async () => {
  const app = await renderHome();
  await setOnline(app, false);
  await answerDailyWrongly(app);
  app.api.isReachable = true;

  await restartApp(app);

  await waitFor(() => expect(app.api.attempts).toHaveLength(1));
});

test("the next account neither sees nor sends the previous account's unsent answer", async () => {
  const app = await renderHome();
  const restoreRoute = app.api.failRoute('POST /attempts');
  await answerDailyWrongly(app);
  await act(async () => endSession());
  restoreRoute();
  app.api.session = { token: 'second-token', user: { id: 'account-2', email: null } };

  await act(async () => startSession(app.api.session));
  await advanceTime(5_000);

  expect(screen.getByText('Not solved')).toBeOnTheScreen();
  expect(app.api.attempts).toEqual([]);
});

test('a pull sends the answers that await a retry', async () => {
  const app = await renderHome();
  const restoreRoute = app.api.failRoute('POST /attempts');
  await enqueueAnswer(app);
  restoreRoute();

  await pullToRefresh();
  await advanceTime(100);

  expect(screen.getByRole('button', { name: /^Chapter 1: .*1 of 1 correct$/ })).toBeOnTheScreen();
});

test('a return to the foreground sends the answers that await a retry', async () => {
  const app = await renderHome();
  const restoreRoute = app.api.failRoute('POST /attempts');
  await enqueueAnswer(app);
  restoreRoute();

  await returnToForeground();
  await advanceTime(100);

  expect(app.api.attempts).toHaveLength(1);
});

test('Home shows the answers of a run that was quit', async () => {
  await renderRun();
  await answerQuestions([CORRECT_CHOICE]);

  await pressButton('Close');
  await pressButton('Quit');

  expect(await findButton(/^Chapter 1: .*1 of 1 correct$/)).toBeOnTheScreen();
});

test('a 401 during a run returns to sign-in and keeps the answer', async () => {
  const { api } = await renderRun();
  const restoreRoute = api.failRoute('POST /attempts', new HttpError(401, 'unauthorized'));
  await pressAfterLock(CORRECT_CHOICE);
  await findWelcome();
  restoreRoute();

  await pressButton('Continue with Google');

  expect(await findButton(/^Chapter 1: .*1 of 1 correct$/)).toBeOnTheScreen();
});
