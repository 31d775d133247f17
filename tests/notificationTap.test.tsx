import { act, screen, waitFor } from '@testing-library/react-native';

import { startSession } from '@/store/auth';

import { advanceTime, enqueueAnswer, pressButton, tapNotification } from './support/actions';
import { answerQuestions, CORRECT_CHOICE, renderRun } from './support/quiz';
import { renderApp } from './support/renderApp';

const TODAY = { id: 'daily-2027-01-21', sentence: 'She blank here since January 21.' };
const YESTERDAY = { id: 'daily-2027-01-20', sentence: 'She blank here since January 20.' };

async function expectOpenQuestion({ sentence }) {
  expect(await screen.findByRole('button', { name: 'has lived' })).toBeOnTheScreen();
  expect(screen.getByLabelText(sentence)).toBeOnTheScreen();
}

test('a tap opens the question in the payload', async () => {
  const app = await renderApp({ isSubscribed: true });

  await tapNotification(app, YESTERDAY.id);

  await expectOpenQuestion(YESTERDAY);
});

test('a tap that launches the app opens its question', async () => {
  await renderApp({ arrange: ({ services }) => services.push.tapNotification(TODAY.id) });

  await expectOpenQuestion(TODAY);
});

test('a tap that launches the app opens its question while an unsent answer is stored', async () => {
  let releaseRoute;
  const { api } = await renderApp({
    arrange: async (app) => {
      startSession(app.api.session);
      await enqueueAnswer(app);
      releaseRoute = app.api.holdRoute('GET /daily/today');
      app.services.push.tapNotification(TODAY.id);
    },
  });
  await waitFor(() => expect(api.attempts).toHaveLength(1));

  releaseRoute();

  await expectOpenQuestion(TODAY);
});

test("a tap that launches the app asks the question with the learner's timer", async () => {
  let releaseRoute;
  await renderApp({
    arrange: ({ api, services }) => {
      api.settings = { ...api.settings, timerSeconds: 5 };
      releaseRoute = api.holdRoute('GET /settings');
      services.push.tapNotification(TODAY.id);
    },
  });
  await advanceTime(1000);

  releaseRoute();

  expect(await screen.findByLabelText('5 seconds left')).toBeOnTheScreen();
});

test("a tap during a run opens its question and keeps the run's attempts", async () => {
  const app = await renderRun();
  await answerQuestions([CORRECT_CHOICE]);

  await tapNotification(app, TODAY.id);

  await expectOpenQuestion(TODAY);
  expect(app.api.attempts).toHaveLength(1);
});

test('a tap while signed out opens its question after sign-in', async () => {
  const app = await renderApp({ isSignedIn: false });
  await tapNotification(app, TODAY.id);

  await act(async () => startSession(app.api.session));

  await expectOpenQuestion(TODAY);
});

test.each([
  [YESTERDAY.id, 'This question is now locked'],
  ['archived', 'This question is no longer available'],
])("a tap on %s says “%s” and offers today's question", async (questionId, title) => {
  await tapNotification(await renderApp(), questionId);
  await screen.findByText(title);

  await pressButton('Solve today’s question');

  await expectOpenQuestion(TODAY);
});

test('a tap without a connection can be retried', async () => {
  const app = await renderApp();
  const restoreRoute = app.api.failRoute('GET /questions/{id}', 'offline');
  await tapNotification(app, TODAY.id);
  await screen.findByText('Connection required');

  restoreRoute();
  await pressButton('Retry');

  await expectOpenQuestion(TODAY);
});
