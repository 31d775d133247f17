import { openTab } from './support/accountScreens';
import { chooseAnswer, clickButton, findShownQuestion, loadFirstChapter } from './support/quiz';
import { storeAnswers } from './support/study';
import { expect, test } from './support/test';

/** Signs in a free learner who got section 1-1 right yesterday and four of 1-2 wrong today. */
async function signInWithAnswers(signIn) {
  let questions;
  await signIn({
    arrange: async (session) => {
      ({ questions } = await loadFirstChapter(session));
      await storeAnswers(session, questions.slice(0, 10), { isCorrect: true, daysAgo: 1 });
      await storeAnswers(session, questions.slice(10, 14), { isCorrect: false });
    },
  });
  return questions;
}

test('Progress shows the streak and totals, and a tile opens its chapter', async ({
  page,
  signIn,
}) => {
  await signInWithAnswers(signIn);

  await openTab(page, 'Progress');

  await expect(page.getByRole('group', { name: /^2-day streak/ })).toBeVisible();
  await expect(page.getByRole('img', { name: /Today, Studied$/ })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Answered 14' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Score 71 %' })).toBeVisible();
  await page.getByRole('button', { name: /^Chapter 1: .*10 of 30 correct$/ }).click();
  await expect(page.getByText('In order: questions 15–24')).toBeVisible();
});

test('Continue resumes the current chapter in one tap', async ({ page, signIn }) => {
  const questions = await signInWithAnswers(signIn);

  await page.getByRole('button', { name: 'Resume from question 15' }).click();

  await expect(page.getByRole('progressbar', { name: 'Question 1 of 16' })).toBeVisible();
  expect(await findShownQuestion(page, questions)).toBe(questions[14]);
});

test('the low-accuracy drill asks 10 questions of the weakest section', async ({
  page,
  signIn,
}) => {
  const questions = await signInWithAnswers(signIn);
  await openTab(page, 'Progress');
  await expect(page.getByRole('button', { name: /^Chapter 1, .*Score 0%$/ })).toBeVisible();

  await clickButton(page, 'Drill 10 questions');

  await expect(page.getByRole('progressbar', { name: 'Question 1 of 10' })).toBeVisible();
  expect((await findShownQuestion(page, questions)).sectionId).toBe(questions[10].sectionId);
});

test('the mixed drill hides the chapter until the answer and scores each chapter', async ({
  page,
  signIn,
}) => {
  await signIn({ isSubscribed: true, settings: { autoplayAudio: false } });
  const drillResponse = page.waitForResponse('**/drills/mixed');
  const chapterTitle = page.getByText(/^Chapter \d+: /).filter({ visible: true });

  await page.getByRole('button', { name: /^Mixed drill/ }).click();
  const questions = await (await drillResponse).json();
  expect(questions).toHaveLength(20);
  for (const question of questions) {
    await expect(
      page.getByRole('button', { name: question.choices[0], exact: true }),
    ).toBeVisible();
    await expect(chapterTitle).toBeHidden();
    await chooseAnswer(page, question, true);
    await expect(chapterTitle).toBeVisible();
    await clickButton(page, 'Next');
  }

  const chapterCount = new Set(questions.map(({ chapterId }) => chapterId)).size;
  expect(chapterCount).toBeGreaterThan(1);
  await expect(page.getByRole('group', { name: /^Chapter .* (\d+) of \1 correct$/ })).toHaveCount(
    chapterCount,
  );
});
