import { openPaywall } from './support/accountScreens';
import { clickButton } from './support/quiz';
import { expect, test } from './support/test';

// The fixture hides the handle, so that it is absent from screenshots.
const openPanel = (page) => page.getByTestId('developer-panel-handle').dispatchEvent('click');

test('the developer panel selects the test login', async ({ page }) => {
  await page.goto('/');
  await openPanel(page);
  await page.getByRole('radio', { name: 'new' }).click();
  await clickButton(page, 'Close');

  const signInRequest = page.waitForRequest('**/auth/oauth');
  await clickButton(page, 'Continue with Google');

  expect((await signInRequest).postDataJSON().idToken).toBe('dev:new');
});

test('the developer panel fires a notification tap', async ({ page, signIn }) => {
  await signIn();
  await expect(page.getByText('Study by topic')).toBeVisible();
  await openPanel(page);

  await clickButton(page, 'Tap today’s notification');

  await expect(page.getByText(/^Source: /)).toBeVisible();
});

test('the developer panel makes the store decline a purchase', async ({ page, signIn }) => {
  await signIn();
  await openPanel(page);
  await page.getByRole('radio', { name: 'decline' }).click();
  await clickButton(page, 'Close');

  await openPaywall(page);
  await clickButton(page, 'Start 3-day free trial');

  await expect(page.getByText(/payment method/)).toBeVisible();
});
