import { signOut } from '@/api/generated';

import { clickButton } from './support/quiz';
import { expect, test } from './support/test';

test('an unanswered request times out, and Retry loads the screen', async ({ page, signIn }) => {
  await page.route('**/chapters', () => undefined, { times: 1 });
  await signIn();
  await expect(page.getByRole('heading', { name: 'Couldn’t load' })).toBeVisible({
    timeout: 60_000,
  });

  await clickButton(page, 'Retry');

  await expect(page.getByText('Study by topic')).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ page, signIn }) => {
  await signIn({ arrange: ({ token }) => signOut({ auth: token }) });

  await expect(page.getByRole('button', { name: 'Continue with e-mail' })).toBeVisible();
});
