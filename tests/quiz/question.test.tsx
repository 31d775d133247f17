import { act, fireEvent, screen } from '@testing-library/react-native';

import { TODAY } from '../../dev/api/fixtures';
import { advanceTime, pressButton } from '../support/actions';
import {
  answerQuestions,
  CORRECT_CHOICE,
  pressAfterLock,
  queryQuestionNumber,
  renderRun,
  WRONG_CHOICE,
} from '../support/quiz';
import { setOnline } from '../support/renderApp';

const TRANSLATION = '彼女はずっとここに住んでいる。';
const DAILY_RUN = { origin: { type: 'daily', isToday: true }, questionIds: [`daily-${TODAY}`] };

describe('question', () => {
  test('shows the sentence, its translation and its chapter', async () => {
    await renderRun();

    expect(screen.getByLabelText('She blank in room 1-1.')).toBeOnTheScreen();
    expect(screen.getByText(TRANSLATION)).toBeOnTheScreen();
    expect(screen.getByText('Chapter 1: Tense')).toBeOnTheScreen();
  });

  test('a random run keeps the order of the choices', async () => {
    await renderRun({ origin: { type: 'chapter', mode: 'random' } });

    const choices = screen.getAllByRole('button', { name: /liv/ });

    expect(choices.map(({ props }) => props.accessibilityLabel)).toEqual([
      'lives',
      'has lived',
      'is living',
    ]);
  });

  test('a hidden translation appears only in the explanation', async () => {
    await renderRun({ settings: { showTranslation: false } });
    expect(screen.queryByText(TRANSLATION)).toBeNull();

    await pressAfterLock(CORRECT_CHOICE);

    expect(screen.getByText(TRANSLATION)).toBeOnTheScreen();
  });

  test.each(['mixedDrill', 'lowAccuracyDrill'])(
    'a %s hides the chapter until the answer',
    async (type) => {
      await renderRun({ origin: { type } });
      expect(screen.queryByText('Chapter 1: Tense')).toBeNull();

      await pressAfterLock(CORRECT_CHOICE);

      expect(screen.getByText('Chapter 1: Tense')).toBeOnTheScreen();
    },
  );

  test('an answer is stored with its choice, time and mode', async () => {
    const { api } = await renderRun({ origin: { type: 'chapter', mode: 'random' } });

    await advanceTime(3200);
    await pressButton(WRONG_CHOICE);

    expect(api.attempts).toMatchObject([
      {
        questionId: 'chapter-1-question-1',
        chosenIndex: 0,
        chosenText: WRONG_CHOICE,
        msTaken: 3200,
        mode: 'random',
        isRetry: false,
      },
    ]);
  });

  test('answering and Next do not wait for the server', async () => {
    const { api } = await renderRun();
    const releaseUpload = api.holdRoute('POST /attempts');

    await answerQuestions([CORRECT_CHOICE]);

    expect(queryQuestionNumber(2)).toBeOnTheScreen();
    releaseUpload();
    await advanceTime(0);
  });
});

describe('first event wins', () => {
  test('two taps before a render give one attempt, for the first', async () => {
    const { api } = await renderRun();
    await advanceTime(400);
    const choices = [WRONG_CHOICE, CORRECT_CHOICE].map((name) =>
      screen.getByRole('button', { name }),
    );

    await act(async () => choices.forEach((choice) => fireEvent.press(choice)));
    await advanceTime(0);

    expect(api.attempts).toMatchObject([{ chosenIndex: 0 }]);
  });

  test('Next ignores presses for 400 ms', async () => {
    await renderRun();
    await pressAfterLock(CORRECT_CHOICE);

    await advanceTime(399);
    await pressButton('Next');

    expect(queryQuestionNumber(1)).toBeOnTheScreen();
  });

  test('a double tap on Next does not answer the next question', async () => {
    const { api } = await renderRun();
    await answerQuestions([CORRECT_CHOICE]);

    await advanceTime(150);
    await pressButton('is living');

    expect(api.attempts).toHaveLength(1);
  });
});

describe('quitting', () => {
  test('asks first and says how many answers are saved', async () => {
    await renderRun();
    await answerQuestions([CORRECT_CHOICE]);

    await pressButton('Close');

    expect(screen.getByText('Your answer so far is saved.')).toBeOnTheScreen();
  });

  test('"Keep going" returns to the same question', async () => {
    await renderRun();
    await pressButton('Close');

    await pressButton('Keep going');

    expect(queryQuestionNumber(1)).toBeOnTheScreen();
  });

  test('"Quit" leaves the run and keeps its attempts', async () => {
    const { api } = await renderRun();
    await answerQuestions([CORRECT_CHOICE]);
    await pressButton('Close');

    await pressButton('Quit');

    expect(screen.getByRole('tab', { name: /Home/ })).toBeOnTheScreen();
    expect(api.attempts).toHaveLength(1);
  });
});

describe('daily question', () => {
  test('shows its source before and after the answer', async () => {
    await renderRun(DAILY_RUN);
    expect(screen.getByText('Source: Santaku オリジナル')).toBeOnTheScreen();

    await pressAfterLock(CORRECT_CHOICE);

    expect(screen.getByText('Source: Santaku オリジナル')).toBeOnTheScreen();
  });

  test.each(['Next', 'Close'])(
    '%s on the explanation returns to where it was opened',
    async (name) => {
      await renderRun(DAILY_RUN);
      await pressAfterLock(CORRECT_CHOICE);

      await pressAfterLock(name);

      expect(screen.getByRole('tab', { name: /Home/ })).toBeOnTheScreen();
    },
  );
});

describe('losing the connection', () => {
  test('shows a banner and does not block the run', async () => {
    const app = await renderRun();
    await setOnline(app, false);

    await answerQuestions([CORRECT_CHOICE]);

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(queryQuestionNumber(2)).toBeOnTheScreen();
  });

  test('sends the answers on reconnect', async () => {
    const app = await renderRun();
    await setOnline(app, false);
    await answerQuestions([CORRECT_CHOICE]);

    await setOnline(app, true);
    await advanceTime(0);

    expect(app.api.attempts).toHaveLength(1);
  });
});
