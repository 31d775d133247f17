import { openPaywall, openTab } from './support/accountScreens';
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

test('the developer panel expires a subscription', async ({ page, signIn }) => {
  await signIn();
  await openPaywall(page);
  await clickButton(page, 'Start 3-day free trial');
  await openTab(page, 'Settings');
  await openPanel(page);

  await clickButton(page, 'Expire the subscription (then Restore)');
  await clickButton(page, 'Restore purchases');

  await openTab(page, 'Home');
  await expect(page.getByRole('button', { name: /^Chapter 2: .*Locked$/ })).toBeVisible();
});

test('the notification permission survives a reload', async ({ page, signIn }) => {
  await signIn();
  await openPanel(page);
  await page.getByRole('radio', { name: 'denied' }).click();

  await page.reload();

  await openTab(page, 'Settings');
  await expect(page.getByText('Notifications off in system settings')).toBeVisible();
});
