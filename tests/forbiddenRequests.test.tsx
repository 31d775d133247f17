import { screen } from '@testing-library/react-native';

import { FREE_ENTITLEMENT } from '../dev/api/fixtures';
import { HttpError } from '../dev/api/state';
import { advanceTime, pressButton } from './support/actions';
import { returnToForeground } from './support/renderApp';
import { findButton, findHome, PAYWALL_HEADING, renderHome, START_TRIAL } from './support/screens';

async function openSecondChapter() {
  await pressButton(/^Chapter 2: /);
  await advanceTime(100);
}

/** Home still shows chapter 2 as open, because the app has not learned of the expiry. */
async function renderExpiredSubscription() {
  const app = await renderHome({ isSubscribed: true });
  app.api.entitlement = FREE_ENTITLEMENT;
  return app;
}

test('a 403 on opening a screen opens the Paywall', async () => {
  await renderExpiredSubscription();

  await openSecondChapter();

  expect(await findButton(START_TRIAL)).toBeOnTheScreen();
});

test('a purchase after a 403 returns to the screen, loaded', async () => {
  await renderExpiredSubscription();
  await openSecondChapter();

  await pressButton(START_TRIAL);

  expect(await screen.findByRole('button', { name: 'Start in order' })).toBeOnTheScreen();
});

test('a closed Paywall does not reopen on foreground', async () => {
  await renderExpiredSubscription();
  await openSecondChapter();
  await pressButton('Close');

  await returnToForeground();

  expect(await screen.findByText('Available with Premium')).toBeOnTheScreen();
});

test('a 403 on a background refetch locks the screen without navigating', async () => {
  const { api } = await renderHome({ isSubscribed: true });
  await openSecondChapter();
  api.entitlement = FREE_ENTITLEMENT;

  await returnToForeground();

  expect(await screen.findByText('Available with Premium')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', PAYWALL_HEADING)).toBeNull();
});

test('a 403 on loading questions for a tap opens the Paywall', async () => {
  await renderHome({
    arrange: ({ api }) =>
      api.failRoute('GET /drills/mixed', new HttpError(403, 'subscription_required')),
  });

  await pressButton(/Mixed drill/);

  expect(await findButton(START_TRIAL)).toBeOnTheScreen();
});

test('a 403 refreshes the entitlement, and so the locks on Home', async () => {
  await renderExpiredSubscription();
  await openSecondChapter();

  await pressButton('Close');
  await pressButton('Back');

  expect(await findButton(/^Chapter 3: .*Locked$/)).toBeOnTheScreen();
});

test('a chapter that was refused before a purchase does not reopen as locked', async () => {
  const { api } = await renderHome({ isSubscribed: true });
  await openSecondChapter();
  api.entitlement = FREE_ENTITLEMENT;
  await returnToForeground();
  await screen.findByText('Available with Premium');
  await pressButton('Back');
  await findButton(/^Chapter 2: .*Locked$/);
  await openSecondChapter();
  await pressButton(START_TRIAL);
  await findHome();
  api.holdRoute('GET /chapters/{id}');

  await openSecondChapter();

  expect(screen.getByRole('heading', { name: 'Voice' })).toBeOnTheScreen();
});
