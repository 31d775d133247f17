import { act, screen } from '@testing-library/react-native';

import type { Question, Settings } from '@/api/generated';
import type { QuizOrigin } from '@/domain/quizSession';
import { startQuizSession } from '@/store/quizSession';

import { TODAY } from '../../dev/api/fixtures';
import { advanceTime, pressButton } from './actions';
import { renderApp, type TestApp } from './renderApp';

export const CORRECT_CHOICE = 'has lived';
export const WRONG_CHOICE = 'lives';

const INPUT_LOCK_MS = 400;

/** Waits for the double-tap lock of a newly shown phase, and then presses the button. */
export async function pressAfterLock(name: string): Promise<void> {
  await advanceTime(INPUT_LOCK_MS);
  await pressButton(name);
}

export async function answerQuestions(choices: string[]): Promise<void> {
  for (const choice of choices) {
    await pressAfterLock(choice);
    await pressAfterLock('Next');
  }
}

interface RunOptions {
  origin?: QuizOrigin;
  questionIds?: string[];
  questionOverrides?: Partial<Question>;
  settings?: Partial<Settings>;
  arrange?: (app: TestApp) => unknown;
}

/** Launches the app and starts a run over Home, by default of chapter 1's first two questions. */
export async function renderRun({
  origin = { type: 'chapter', mode: 'order' },
  questionIds = ['chapter-1-question-1', 'chapter-1-question-2'],
  questionOverrides,
  settings,
  arrange,
}: RunOptions = {}): Promise<TestApp> {
  const app = await renderApp({
    isSubscribed: true,
    arrange: (testApp) => {
      testApp.api.settings = { ...testApp.api.settings, notifyEnabled: true, ...settings };
      testApp.services.push.permission = 'granted';
      // A notification opens the Quiz route without depending on the layout of another screen.
      testApp.services.push.tapNotification(`daily-${TODAY}`);
      return arrange?.(testApp);
    },
  });
  await screen.findByRole('button', { name: CORRECT_CHOICE });
  const questions = questionIds.map((id) => ({ ...app.api.getQuestion(id), ...questionOverrides }));
  await act(async () => startQuizSession(questions, origin));
  return app;
}

export function queryQuestionNumber(number: number): unknown {
  return screen.queryByRole('progressbar', { name: new RegExp(`^Question ${number} of`) });
}
