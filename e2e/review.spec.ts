import { getReviewSummary } from '@/api/generated';
import { fillBlank } from '@/domain/sentence';

import { openTab } from './support/accountScreens';
import { chooseAnswer, clickButton, findShownQuestion, loadFirstChapter } from './support/quiz';
import { getReviewRow, storeAnswers } from './support/study';
import { expect, test } from './support/test';

/** Opens Review with wrong answers to the first two questions of chapter 1. */
async function openReview(page, signIn) {
  let questions;
  const session = await signIn({
    isSubscribed: true,
    arrange: async (newSession) => {
      questions = (await loadFirstChapter(newSession)).questions.slice(0, 2);
      await storeAnswers(newSession, questions, { isCorrect: false, daysAgo: 1 });
    },
  });
  await openTab(page, 'Review');
  await expect(page.getByRole('group', { name: '2 due today, 2 saved' })).toBeVisible();
  return { auth: session.token, questions };
}

async function swipeAndDelete(page, question) {
  const row = getReviewRow(page, question);
  await row.hover({ position: { x: 300, y: 20 } });
  await page.mouse.down();
  await page.mouse.move(100, (await row.boundingBox()).y + 20, { steps: 10 });
  await page.mouse.up();
  await clickButton(page, `Delete: ${fillBlank(question.sentence, 'blank')}`);
}

test('a swipe deletes an item, and Undo restores it', async ({ page, signIn }) => {
  const { auth, questions } = await openReview(page, signIn);
  const row = getReviewRow(page, questions[0]);

  await swipeAndDelete(page, questions[0]);
  await expect(row).toBeHidden();
  await clickButton(page, 'Undo');
  await expect(row).toBeVisible();
  expect((await getReviewSummary({ auth })).data).toHaveLength(2);

  await swipeAndDelete(page, questions[0]);
  await expect
    .poll(async () => (await getReviewSummary({ auth })).data)
    .toEqual([{ questionId: questions[1].id, reason: 'wrong' }]);
});

test('a correct answer postpones an item, and the due one is asked first', async ({
  page,
  signIn,
}) => {
  const { questions } = await openReview(page, signIn);

  await getReviewRow(page, questions[0]).click();
  await chooseAnswer(page, questions[0], true);
  await clickButton(page, 'Next');
  await clickButton(page, 'Back to Review');

  await expect(page.getByRole('group', { name: '1 due today, 2 saved' })).toBeVisible();
  await expect(getReviewRow(page, questions[0])).toHaveAccessibleName(/(Tomorrow|In \d+ days)$/);
  await clickButton(page, 'Solve all');
  expect(await findShownQuestion(page, questions)).toBe(questions[1]);
});
