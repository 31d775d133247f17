import { getDailyQuestion, getSettings } from '@/api/generated';

import { createEmailAddress, getEmailCode } from './support/accounts';
import {
  confirmAccountAction,
  openTab,
  requestCode,
  signInWithEmail,
} from './support/accountScreens';
import { clickButton } from './support/quiz';
import { storeAnswers } from './support/study';
import { expect, test } from './support/test';

/** A subscriber with a changed setting, who has answered today's question wrongly. */
const ESTABLISHED_ACCOUNT = {
  isSubscribed: true,
  settings: { timerSeconds: 5 },
  arrange: async (session) => {
    const { question } = (await getDailyQuestion({ auth: session.token })).data;
    await storeAnswers(session, [question], { isCorrect: false });
  },
};

async function expectNewAccount(page) {
  await expect(page.getByRole('button', { name: 'Solve it' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Chapter 2: .*Locked/ })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Review', exact: true })).toBeVisible();
  await openTab(page, 'Settings');
  await expect(page.getByText('Free plan')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Timer' })).not.toBeChecked();
}

test('an e-mailed code signs in, and the session survives a restart', async ({ page }) => {
  await page.goto('/');
  await signInWithEmail(page, createEmailAddress());

  await page.reload();

  await expect(page.getByRole('button', { name: /^Chapter 1: / })).toBeVisible();
});

test('the server’s refusal of an address is shown beside the field', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Continue with e-mail');

  await page.getByRole('textbox', { name: 'E-mail address' }).fill('haruka@example');
  await page.keyboard.press('Enter');

  await expect(page.getByRole('alert')).toHaveText('Enter an address like name@example.com.');
});

test('a pasted code replaces a wrong one', async ({ page }) => {
  const email = createEmailAddress();
  await page.goto('/');
  await requestCode(page, email);
  const code = await getEmailCode(email);
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong or has expired.');

  await page.keyboard.insertText(` ${code} `);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('the next account sees nothing of the previous one', async ({ page, signIn }) => {
  await signIn(ESTABLISHED_ACCOUNT);
  await confirmAccountAction(page, 'Sign out');

  await signInWithEmail(page, createEmailAddress());

  await expectNewAccount(page);
});

test('deleting an account revokes its session and erases its data', async ({ page, signIn }) => {
  const { token, user } = await signIn(ESTABLISHED_ACCOUNT);

  await confirmAccountAction(page, 'Delete account');

  await expect(getSettings({ auth: token })).rejects.toMatchObject({ status: 401 });
  await signInWithEmail(page, user.email);
  await expectNewAccount(page);
});
