import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';
import { subDays } from 'date-fns';

import { uploadAttempts, type Question, type Session } from '@/api/generated';
import { fillBlank } from '@/domain/sentence';

interface AnswerOptions {
  isCorrect: boolean;
  daysAgo?: number;
}

/** Stores one attempt for each of `questions`, a second apart and in their order. */
export async function storeAnswers(
  { token }: Session,
  questions: Question[],
  { isCorrect, daysAgo = 0 }: AnswerOptions,
): Promise<void> {
  const endMs = subDays(new Date(), daysAgo).getTime();
  const attempts = questions.map(({ id, correctIndex }, index) => ({
    id: randomUUID(),
    questionId: id,
    chosenIndex: isCorrect ? correctIndex : (correctIndex + 1) % 3,
    msTaken: 1000,
    mode: 'order' as const,
    createdAt: new Date(endMs - (questions.length - index) * 1000).toISOString(),
  }));
  await uploadAttempts({ body: { attempts }, auth: token });
}

export function getReviewRow(page: Page, { sentence }: Question): Locator {
  return page
    .getByRole('button', { name: fillBlank(sentence, 'blank') })
    .filter({ hasNotText: /Delete$/ });
}
