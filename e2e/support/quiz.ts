import type { Page } from '@playwright/test';

import { listChapterQuestions, listChapters, type Question, type Session } from '@/api/generated';
import { fillBlank, getCorrectChoice } from '@/domain/sentence';

import { expect } from './test';

interface ChapterContent {
  chapterId: string;
  questions: Question[];
}

export async function loadFirstChapter({ token }: Session): Promise<ChapterContent> {
  const { data: chapters } = await listChapters({ auth: token });
  const chapterId = chapters.find(({ order }) => order === 1)?.id ?? '';
  const { data: questions } = await listChapterQuestions({ path: { id: chapterId }, auth: token });
  return { chapterId, questions };
}

/** The account must have access to every chapter. */
export async function loadAllQuestions({ token: auth }: Session): Promise<Question[]> {
  const { data: chapters } = await listChapters({ auth });
  const responses = await Promise.all(
    chapters.map(({ id }) => listChapterQuestions({ path: { id }, auth })),
  );
  return responses.flatMap(({ data }) => data);
}

export function findLongestQuestion(
  questions: Question[],
  getTexts: (question: Question) => string[],
): Question {
  const getLength = (question: Question): number =>
    Math.max(...getTexts(question).map(({ length }) => length));
  return questions.reduce((left, right) => (getLength(right) > getLength(left) ? right : left));
}

export async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function openFirstChapter(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Chapter 1: .*questions/ }).click();
}

export async function chooseAnswer(
  page: Page,
  question: Question,
  isCorrect: boolean,
): Promise<void> {
  const correctChoice = getCorrectChoice(question);
  const choice = question.choices.find((text) => (text === correctChoice) === isCorrect);
  await clickButton(page, choice ?? '');
}

/** Waits for an unanswered question, and returns the one of `questions` that it is. */
export async function findShownQuestion(page: Page, questions: Question[]): Promise<Question> {
  const sentence = page.getByRole('group', { name: /\bblank\b/ });
  await expect(sentence).toBeVisible();
  const label = await sentence.getAttribute('aria-label');
  const question = questions.find((item) => fillBlank(item.sentence, 'blank') === label);
  if (!question) throw new Error(`questions has no sentence "${label}".`);
  return question;
}
