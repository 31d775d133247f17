import { expect, test } from './support/test';

// The fixture hides the handle, so that it is absent from screenshots.
const openPanel = (page) => page.getByTestId('developer-panel-handle').dispatchEvent('click');

test('the developer panel selects the test login', async ({ page }) => {
  await page.goto('/');
  await openPanel(page);
  await page.getByRole('radio', { name: 'new' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  const signInRequest = page.waitForRequest('**/auth/oauth');
  await page.getByRole('button', { name: 'Continue with Google' }).click();

  expect((await signInRequest).postDataJSON().idToken).toBe('dev:new');
});

test('the developer panel fires a notification tap', async ({ page, signIn }) => {
  await signIn();
  await expect(page.getByText('Study by topic')).toBeVisible();
  await openPanel(page);

  await page.getByRole('button', { name: 'Tap today’s notification' }).click();

  await expect(page.getByText(/^Source: /)).toBeVisible();
});

test('the developer panel makes the store decline a purchase', async ({ page, signIn }) => {
  await signIn();
  await openPanel(page);
  await page.getByRole('radio', { name: 'decline' }).click();
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: /Voice/ }).click();
  await page.getByRole('button', { name: 'Start 3-day free trial' }).click();

  await expect(page.getByText(/payment method/)).toBeVisible();
});
