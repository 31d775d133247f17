import { act, fireEvent, screen } from '@testing-library/react-native';

import { FREE_ENTITLEMENT } from '../dev/api/fixtures';
import { HttpError } from '../dev/api/state';
import { renderApp, returnToForeground } from './support/renderApp';

jest.useFakeTimers();

const PAYWALL_BUTTON = { name: 'Start 3-day free trial' };

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Home still shows chapter 2 as open, because the app has not learned of the expiry. */
async function renderExpiredSubscription() {
  const app = await renderApp({ isSubscribed: true });
  await screen.findByText('Study by topic');
  app.api.entitlement = FREE_ENTITLEMENT;
  return app;
}

test('a 403 on opening a screen opens the Paywall', async () => {
  await renderExpiredSubscription();

  await pressButton(/Voice/);

  expect(await screen.findByRole('button', PAYWALL_BUTTON)).toBeOnTheScreen();
});

test('a purchase after a 403 returns to the screen, loaded', async () => {
  await renderExpiredSubscription();
  await pressButton(/Voice/);

  await pressButton(PAYWALL_BUTTON.name);

  expect(await screen.findByRole('button', { name: 'Start in order' })).toBeOnTheScreen();
});

test('a closed Paywall does not reopen on foreground', async () => {
  await renderExpiredSubscription();
  await pressButton(/Voice/);
  await pressButton('Close');

  await returnToForeground();

  expect(await screen.findByText('Available with Premium')).toBeOnTheScreen();
});

test('a 403 on a background refetch locks the screen without navigating', async () => {
  const { api } = await renderApp({ isSubscribed: true });
  await pressButton(/Voice/);
  api.entitlement = FREE_ENTITLEMENT;

  await returnToForeground();

  expect(await screen.findByText('Available with Premium')).toBeOnTheScreen();
  expect(screen.queryByRole('button', PAYWALL_BUTTON)).toBeNull();
});

test('a 403 on loading questions for a tap opens the Paywall', async () => {
  await renderApp({
    arrange: ({ api }) =>
      api.failRoute('GET /drills/mixed', new HttpError(403, 'subscription_required')),
  });

  await pressButton(/Mixed drill/);

  expect(await screen.findByRole('button', PAYWALL_BUTTON)).toBeOnTheScreen();
});
