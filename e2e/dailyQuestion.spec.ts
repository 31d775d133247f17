import { getDailyQuestion, listPracticeEntries } from '@/api/generated';

import { chooseAnswer, clickButton } from './support/quiz';
import { expect, test } from './support/test';

test('the daily question is Solved after an answer, also after a restart', async ({
  page,
  signIn,
}) => {
  const auth = (await signIn()).token;
  const { question } = (await getDailyQuestion({ auth })).data;
  const solvedCard = page.getByRole('button', { name: /^Today’s question, Solved, Correct/ });

  await clickButton(page, 'Solve it');
  await chooseAnswer(page, question, true);
  await expect(page.getByText(`Source: ${question.source}`)).toBeVisible();
  await clickButton(page, 'Next');
  await clickButton(page, 'Not now');

  await expect(solvedCard).toBeVisible();
  await expect(page.getByRole('button', { name: '1-day streak' })).toBeVisible();
  await page.reload();
  await expect(solvedCard).toBeVisible();
});

test('the practice collection locks past questions for a free learner', async ({
  page,
  signIn,
}) => {
  const auth = (await signIn({ login: 'free' })).token;
  const { data: entries } = await listPracticeEntries({ auth });
  const lockedEntries = page.getByRole('button', { name: /\bblank\b.*Locked$/ });

  await page.getByRole('button', { name: /^Practice collection/ }).click();

  await expect(lockedEntries).toHaveCount(entries.length - 1);
  await expect(page.getByRole('button', { name: /^Today’s question/ })).not.toHaveAccessibleName(
    /Locked$/,
  );
  await lockedEntries.first().click();
  await expect(page.getByRole('heading', { name: /^Every chapter/ })).toBeVisible();
});
