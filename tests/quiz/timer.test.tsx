import { screen } from '@testing-library/react-native';

import { QuestionCard } from '@/components/quiz/QuestionCard';

import { advanceTime, pressButton, tapNotification } from '../support/actions';
import { answerQuestions, CORRECT_CHOICE, renderRun } from '../support/quiz';
import { returnToForeground, setAppState } from '../support/renderApp';

jest.mock('@/components/quiz/QuestionCard', () => ({
  QuestionCard: jest.fn(jest.requireActual('@/components/quiz/QuestionCard').QuestionCard),
}));

const renderTimedRun = () => renderRun({ settings: { timerSeconds: 5 } });

test('there is no countdown by default', async () => {
  const { api } = await renderRun();

  await advanceTime(11_000);

  expect(screen.queryByLabelText(/seconds? left/)).toBeNull();
  expect(api.attempts).toEqual([]);
});

test('the ring counts down in whole seconds', async () => {
  await renderTimedRun();

  await advanceTime(2000);

  expect(screen.getByLabelText('3 seconds left')).toBeOnTheScreen();
});

test('a tick re-renders only the ring', async () => {
  await renderTimedRun();
  await advanceTime(500);
  QuestionCard.mockClear();

  await advanceTime(3000);

  expect(screen.getByLabelText('2 seconds left')).toBeOnTheScreen();
  expect(QuestionCard).not.toHaveBeenCalled();
});

test('running out of time shows "Time up" and stores an attempt without a choice', async () => {
  const { api } = await renderTimedRun();

  await advanceTime(5000);
  await advanceTime(0);

  expect(screen.getByRole('heading', { name: 'Time up' })).toBeOnTheScreen();
  expect(api.attempts).toMatchObject([{ chosenIndex: null, msTaken: 5000 }]);
});

test('a tap after the deadline is a timeout even if the timer has not fired', async () => {
  const { api } = await renderTimedRun();
  await advanceTime(4900);
  const clock = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 200);

  await pressButton(CORRECT_CHOICE);
  clock.mockRestore();
  await advanceTime(1000);

  expect(api.attempts).toMatchObject([{ chosenIndex: null }]);
});

test('an answer just before the deadline gives one attempt', async () => {
  const { api } = await renderTimedRun();
  await advanceTime(4999);

  await pressButton(CORRECT_CHOICE);
  await advanceTime(1000);

  expect(api.attempts).toMatchObject([{ chosenIndex: 1 }]);
});

test('each question gets the whole limit', async () => {
  await renderTimedRun();
  await advanceTime(3000);

  await answerQuestions([CORRECT_CHOICE]);

  expect(screen.getByLabelText('5 seconds left')).toBeOnTheScreen();
});

test('a change of the wall clock does not affect the answer time', async () => {
  const { api } = await renderTimedRun();

  jest.setSystemTime(Date.now() + 3_600_000);
  await advanceTime(1000);
  await pressButton(CORRECT_CHOICE);

  expect(api.attempts).toMatchObject([{ chosenIndex: 1, msTaken: 1000 }]);
});

test.each([
  ['in the background', () => setAppState('background'), () => setAppState('active')],
  ['under the quit sheet', () => pressButton('Close'), () => pressButton('Keep going')],
])('time %s is not counted', async (_situation, pauseTimer, resumeTimer) => {
  const { api } = await renderTimedRun();
  await advanceTime(1500);

  await pauseTimer();
  await advanceTime(20_000);
  await resumeTimer();
  await advanceTime(1000);
  await pressButton(CORRECT_CHOICE);

  expect(api.attempts).toMatchObject([{ chosenIndex: 1, msTaken: 2500 }]);
});

test('the countdown pauses under a sheet that a notification opens', async () => {
  const app = await renderTimedRun();
  await tapNotification(app, 'archived');
  await screen.findByText('This question is no longer available');

  await advanceTime(20_000);

  expect(app.api.attempts).toEqual([]);
});

test('a time limit that loads during a question does not time it out', async () => {
  const { api } = await renderRun();
  await advanceTime(6000);
  api.settings = { ...api.settings, timerSeconds: 3 };

  await returnToForeground();
  await advanceTime(2000);

  expect(api.attempts).toEqual([]);
});
