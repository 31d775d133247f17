import type { Locator, Page } from '@playwright/test';

import type { Question } from '@/api/generated';

import type { StoreBehavior } from '../../../dev/fakes/billing';
import { API_URL } from '../../support/environment';
import { chooseAnswer, findShownQuestion } from '../../support/quiz';
import type { ScenarioContext } from '../scenario';

/** The row on Home. */
export function getChapterRow({ getButton }: ScenarioContext, order: number): Locator {
  return getButton('common.chapterTitle', { order, title: '' });
}

export async function answerShownQuestion(
  page: Page,
  questions: Question[],
  isCorrect: boolean,
): Promise<void> {
  await chooseAnswer(page, await findShownQuestion(page, questions), isCorrect);
}

export async function placeWords({ page, t }: ScenarioContext, words: string[]): Promise<void> {
  const wordBank = page.getByRole('group', { name: t('builder.wordBank'), exact: true });
  for (const name of words) {
    await wordBank.getByRole('button', { name, exact: true }).first().click();
  }
}

/** `path` is a glob below the API's address. */
export async function stubResponse(
  page: Page,
  path: string,
  json: unknown,
  status = 200,
): Promise<void> {
  await page.route(`${API_URL}${path}`, (route) => route.fulfill({ json, status }));
}

export async function abortRequests(page: Page, path: string): Promise<void> {
  await page.route(`${API_URL}${path}`, (route) => route.abort());
}

export async function holdRequests(page: Page, path: string): Promise<void> {
  await page.route(`${API_URL}${path}`, () => undefined);
}

export async function setStoreBehavior(page: Page, behavior: StoreBehavior): Promise<void> {
  await page.evaluate((value) => (santakuFakes.billing.behavior = value), behavior);
}

/** The background pauses the countdown, and the foreground refetches. */
export async function setVisibility(page: Page, state: DocumentVisibilityState): Promise<void> {
  await page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange', { bubbles: true }));
  }, state);
}
