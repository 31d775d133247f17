import { openTab } from '../support/accountScreens';
import { chooseAnswer, clickButton, loadFirstChapter, openFirstChapter } from '../support/quiz';
import { getReviewRow } from '../support/study';
import { expect, test } from '../support/test';

test('Acceptance check 1: New account sees the free content', async ({ page, signIn }) => {
  // The list renders only visible rows, so the viewport has to hold all 18.
  await page.setViewportSize({ width: 390, height: 2200 });

  await signIn();

  await expect(page.getByRole('button', { name: /^Chapter 1: .*Not started$/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Chapter \d+: .*Locked$/ })).toHaveCount(17);
  await clickButton(page, 'Solve it');
  await expect(page.getByRole('button', { name: 'Close' })).toBeVisible();
  await expect(page.getByRole('group', { name: /\bblank\b/ })).toBeVisible();
});

test('Acceptance check 2: Locked chapter opens the Paywall', async ({ page, signIn }) => {
  await signIn();

  await page.getByRole('button', { name: /^Chapter 2: / }).click();

  await expect(page.getByRole('button', { name: 'Start 3-day free trial' })).toBeVisible();
});

test('Acceptance check 8: "Correct by luck" goes to Review', async ({ page, signIn }) => {
  const { questions } = await loadFirstChapter(await signIn({ isSubscribed: true }));
  await openFirstChapter(page);
  await clickButton(page, 'Start in order');
  await chooseAnswer(page, questions[0], true);

  await clickButton(page, 'Correct by luck – add');

  await clickButton(page, 'Close');
  await clickButton(page, 'Quit');
  await clickButton(page, 'Back');
  await openTab(page, 'Review');
  await expect(getReviewRow(page, questions[0])).toHaveAccessibleName(/Lucky/);
});
