import { getEntitlement } from '@/api/generated';

import { createEmailAddress } from './support/accounts';
import { confirmAccountAction, openPaywall, signInWithEmail } from './support/accountScreens';
import { clickButton } from './support/quiz';
import { expect, test } from './support/test';

const START_TRIAL = 'Start 3-day free trial';

for (const [behavior, message] of [
  ['cancel', 'Purchase cancelled'],
  ['decline', 'Couldn’t complete the purchase'],
]) {
  test(`the store behavior "${behavior}" stays on the Paywall`, async ({ page, signIn }) => {
    const { token } = await signIn();
    await openPaywall(page);
    await page.evaluate((value) => (santakuFakes.billing.behavior = value), behavior);

    await clickButton(page, START_TRIAL);

    await expect(page.getByRole('alert')).toContainText(message);
    expect((await getEntitlement({ auth: token })).data.state).toBe('none');
  });
}

/** Buys the trial, leaves that account by `action`, and restores the purchase in a new one. */
async function restoreInNextAccount(page, action) {
  await openPaywall(page);
  await clickButton(page, START_TRIAL);
  await confirmAccountAction(page, action);
  await signInWithEmail(page, createEmailAddress());
  await openPaywall(page);
  await clickButton(page, 'Restore');
}

test('another account cannot restore a subscription in use', async ({ page, signIn }) => {
  await signIn();

  await restoreInNextAccount(page, 'Sign out');

  await expect(page.getByRole('alert')).toContainText('Another account has this subscription');
});

test('deleting an account frees its subscription for Restore', async ({ page, signIn }) => {
  await signIn();

  await restoreInNextAccount(page, 'Delete account');

  await expect(page.getByRole('button', { name: /^Chapter 2: (?!.*Locked)/ })).toBeVisible();
});
