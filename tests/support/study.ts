import { screen } from '@testing-library/react-native';

import type { Progress } from '@/api/generated';

import { EMPTY_PROGRESS, TODAY } from '../../dev/api/fixtures';
import { advanceTime } from './actions';
import { renderApp, type RenderAppOptions, type TestApp } from './renderApp';

/** Launches the app without the notification prompt, which would cover Home after a run. */
export async function renderStudyApp(options: RenderAppOptions = {}): Promise<TestApp> {
  const app = await renderApp({
    ...options,
    arrange: (testApp) => {
      testApp.services.push.permission = 'denied';
      return options.arrange?.(testApp);
    },
  });
  await screen.findByRole('tab', { name: 'Home' });
  await advanceTime(100);
  return app;
}

export function createProgress(overrides: Partial<Progress> = {}): Progress {
  return {
    ...EMPTY_PROGRESS,
    studyDays: [TODAY],
    currentStreak: 1,
    longestStreak: 1,
    ...overrides,
  };
}

/** Stores an attempt for each of the first `verdicts.length` questions of the chapter. */
export function storeAttempts({ api }: TestApp, chapterId: string, verdicts: boolean[]): void {
  const questions = api.getChapterQuestions(chapterId).slice(0, verdicts.length);
  questions.forEach(({ id, correctIndex }, index) =>
    api.attempts.push({
      id: `attempt-${api.attempts.length}`,
      questionId: id,
      chosenIndex: verdicts[index] ? correctIndex : 0,
      msTaken: 2000,
      mode: 'order',
      createdAt: `${TODAY}T00:00:00Z`,
    }),
  );
}

/** Asserts that a run of `total` questions shows its first, which ends in `sentenceEnd`. */
export async function expectRunStart(sentenceEnd: string, total: number): Promise<void> {
  expect(await screen.findByRole('progressbar', { name: `Question 1 of ${total}` })).toBeVisible();
  expect(screen.getByLabelText(`She blank ${sentenceEnd}.`)).toBeOnTheScreen();
}
