import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { answerQuestions, CORRECT_CHOICE, queryQuestionNumber, renderRun } from '../support/quiz';

let backHandlers = [];

beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    backHandlers.push(handler);
    return { remove: () => (backHandlers = backHandlers.filter((other) => other !== handler)) };
  });
});

/** Android calls the newest handler first, until one returns true. */
async function pressBackButton() {
  await act(async () => [...backHandlers].reverse().some((handler) => handler()));
}

test('the back button asks before quitting a run', async () => {
  await renderRun();

  await pressBackButton();

  expect(screen.getByRole('heading', { name: 'Stop here?' })).toBeOnTheScreen();
});

test('a second press closes the sheet and stays in the run', async () => {
  await renderRun();
  await pressBackButton();

  await pressBackButton();

  expect(queryQuestionNumber(1)).toBeOnTheScreen();
});

test('the back button leaves Result without asking', async () => {
  await renderRun();
  await answerQuestions([CORRECT_CHOICE, CORRECT_CHOICE]);

  await pressBackButton();

  expect(screen.getByRole('tab', { name: /Home/ })).toBeOnTheScreen();
});
