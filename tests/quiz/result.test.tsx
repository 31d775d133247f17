import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useRunHistoryStore } from '@/store/runHistory';

import { FREE_ENTITLEMENT } from '../../dev/api/fixtures';
import { advanceTime, pressButton } from '../support/actions';
import {
  answerQuestions,
  CORRECT_CHOICE,
  pressAfterLock,
  renderRun,
  WRONG_CHOICE,
} from '../support/quiz';
import { returnToForeground } from '../support/renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => useReducedMotion.mockReturnValue(false));

async function renderResult(choices, options) {
  const app = await renderRun(options);
  await answerQuestions(choices);
  return app;
}

test('shows the score of this run', async () => {
  await renderResult([CORRECT_CHOICE, WRONG_CHOICE]);

  expect(screen.getByLabelText('Score 50%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Correct 1 / 2')).toBeOnTheScreen();
});

test('counts a timeout as answered and wrong', async () => {
  await renderRun({ settings: { timerSeconds: 3 } });
  await advanceTime(3000);
  await pressAfterLock('Next');

  await answerQuestions([CORRECT_CHOICE]);

  expect(screen.getByLabelText('Score 50%')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Time up: .*room 1-1/ })).toBeOnTheScreen();
});

test('the time used excludes the explanations', async () => {
  await renderRun({ questionIds: ['chapter-1-question-1'] });
  await advanceTime(4000);
  await pressButton(CORRECT_CHOICE);

  await advanceTime(9000);
  await pressButton('Next');

  expect(screen.getByLabelText('Time 4 s')).toBeOnTheScreen();
});

test('lists only the wrong questions', async () => {
  await renderResult([CORRECT_CHOICE, WRONG_CHOICE]);

  expect(screen.getByRole('button', { name: /^Incorrect: / })).toHaveAccessibleName(/room 1-2/);
});

test('a wrong question opens its explanation without a new attempt', async () => {
  const { api } = await renderResult([CORRECT_CHOICE, WRONG_CHOICE]);

  await pressButton(/^Incorrect: /);

  expect(screen.getByRole('heading', { name: 'Explanation' })).toBeOnTheScreen();
  expect(screen.getByText('Your answer')).toBeOnTheScreen();
  expect(api.attempts).toHaveLength(2);
});

describe('"Retry wrong ones"', () => {
  test('asks only the wrong questions and scores only the retry', async () => {
    await renderResult([CORRECT_CHOICE, WRONG_CHOICE]);

    await pressAfterLock('Retry wrong ones');
    await answerQuestions([CORRECT_CHOICE]);

    expect(screen.getByLabelText('Correct 1 / 1')).toBeOnTheScreen();
  });

  test('keeps the mode of the run', async () => {
    const origin = { type: 'chapter', mode: 'random' };
    const { api } = await renderResult([CORRECT_CHOICE, WRONG_CHOICE], { origin });

    await pressAfterLock('Retry wrong ones');
    await pressAfterLock(CORRECT_CHOICE);

    expect(api.attempts[2]).toMatchObject({
      questionId: 'chapter-1-question-2',
      mode: 'random',
      isRetry: true,
    });
  });

  test('works after the subscription has ended during the run', async () => {
    const { api } = await renderRun({ questionIds: ['chapter-2-question-1'] });
    api.entitlement = FREE_ENTITLEMENT;
    await returnToForeground();
    await answerQuestions([WRONG_CHOICE]);

    await pressAfterLock('Retry wrong ones');

    expect(screen.getByLabelText('She blank in room 2-1.')).toBeOnTheScreen();
  });

  test('is hidden at 100%', async () => {
    await renderResult([CORRECT_CHOICE, CORRECT_CHOICE]);

    expect(screen.queryByRole('button', { name: 'Retry wrong ones' })).toBeNull();
  });
});

test('a drill breaks the score down by chapter', async () => {
  await renderResult([WRONG_CHOICE, CORRECT_CHOICE], {
    origin: { type: 'mixedDrill' },
    questionIds: ['chapter-3-question-1', 'chapter-1-question-1'],
  });

  expect(screen.getByLabelText('Chapter 1: Tense, 1 of 1 correct')).toBeOnTheScreen();
  expect(screen.getByLabelText('Chapter 3: Modals, 0 of 1 correct')).toBeOnTheScreen();
});

test('"Back to chapter" opens the chapter even if the run started on Home', async () => {
  await renderResult([CORRECT_CHOICE, CORRECT_CHOICE]);

  await pressAfterLock('Back to chapter');

  expect(await screen.findByRole('button', { name: /Start in order/ })).toBeOnTheScreen();
});

test('a run counts as finished only on reaching Result', async () => {
  await renderResult([CORRECT_CHOICE]);
  expect(useRunHistoryStore.getState().hasFinishedRun).toBe(false);

  await answerQuestions([CORRECT_CHOICE]);

  expect(useRunHistoryStore.getState().hasFinishedRun).toBe(true);
});

describe('confetti', () => {
  test('falls for a high score', async () => {
    await renderResult([CORRECT_CHOICE, CORRECT_CHOICE]);

    expect(screen.getByTestId('confetti')).toBeOnTheScreen();
  });

  test('is absent for a lower score', async () => {
    await renderResult([CORRECT_CHOICE, WRONG_CHOICE]);

    expect(screen.queryByTestId('confetti')).toBeNull();
  });

  test('is absent with Reduce Motion', async () => {
    useReducedMotion.mockReturnValue(true);

    await renderResult([CORRECT_CHOICE, CORRECT_CHOICE]);

    expect(screen.queryByTestId('confetti')).toBeNull();
  });
});
