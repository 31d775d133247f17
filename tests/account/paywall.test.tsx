import { screen } from '@testing-library/react-native';

import { FREE_ENTITLEMENT } from '../../dev/api/fixtures';
import { HttpError } from '../../dev/api/state';
import { advanceTime, pressButton } from '../support/actions';
import {
  findButton,
  PAYWALL_HEADING,
  renderHome,
  renderSettings,
  START_TRIAL,
} from '../support/screens';

const RECEIPT_ROUTE = 'POST /entitlement/receipt';

async function renderPaywall(arrange) {
  const app = await renderHome({ arrange });
  await pressButton(/^Chapter 2: /);
  await advanceTime(0);
  return app;
}

test('shows the store price, the renewal terms and the legal links', async () => {
  await renderPaywall();

  expect(screen.getByText('¥480')).toBeOnTheScreen();
  expect(screen.getByText(/^Then ¥480 a month, renewing automatically/)).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Terms' })).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Privacy policy' })).toBeOnTheScreen();
});

test('the timeline dates the first charge three days ahead', async () => {
  jest.setSystemTime(new Date(2027, 0, 21, 12));

  await renderPaywall();

  expect(screen.getByText('Jan 24')).toBeOnTheScreen();
});

test('an account that has used its trial is offered only the subscription', async () => {
  await renderPaywall(({ api }) => {
    api.entitlement = { ...FREE_ENTITLEMENT, state: 'expired', trialUsed: true };
  });

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
  expect(screen.queryByText(/trial|3 days/)).toBeNull();
});

test('a store account that has used its trial is offered only the subscription', async () => {
  await renderPaywall(({ services }) => services.billing.purchase({ withTrial: true }));

  expect(screen.getByRole('button', { name: /^Subscribe/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: START_TRIAL })).toBeNull();
});

test('nothing is offered until the entitlement has loaded', async () => {
  let restoreRoute;
  await renderPaywall(({ api }) => (restoreRoute = api.failRoute('GET /entitlement')));
  await findButton('Retry');
  expect(screen.queryByRole('button', { name: START_TRIAL })).toBeNull();

  restoreRoute();
  await pressButton('Retry');

  expect(await findButton(START_TRIAL)).toBeOnTheScreen();
});

test('a purchase returns to the origin, unlocked', async () => {
  await renderPaywall();

  await pressButton(START_TRIAL);

  expect(await screen.findByRole('button', { name: /^Chapter 2: / })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Chapter .*Locked/ })).toBeNull();
});

test('a pending purchase blocks another purchase and Restore', async () => {
  const { services } = await renderPaywall();
  services.billing.behavior = 'slow';

  await pressButton(START_TRIAL);

  expect(screen.getByRole('button', { name: START_TRIAL })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();
});

test('a slow store is explained after three seconds', async () => {
  const { services } = await renderPaywall();
  services.billing.behavior = 'slow';
  await pressButton(START_TRIAL);

  await advanceTime(3000);

  expect(screen.getByText(/^Still waiting for the store/)).toBeOnTheScreen();
});

test.each([
  ['cancel', 'Purchase cancelled'],
  ['decline', 'Couldn’t complete the purchase'],
  ['unavailable', 'Can’t reach the store'],
])('the store behavior "%s" stays on the Paywall with a message', async (behavior, message) => {
  const { services } = await renderPaywall();
  services.billing.behavior = behavior;

  await pressButton(START_TRIAL);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: START_TRIAL })).toBeEnabled();
});

test.each([
  [409, 'receipt_in_use', 'Another account has this subscription'],
  [409, 'trial_already_used', 'You’ve already had your free trial'],
  [400, 'invalid_receipt', 'Couldn’t verify the purchase'],
])('a receipt refused with %i %s is explained', async (status, code, message) => {
  await renderPaywall(({ api }) => api.failRoute(RECEIPT_ROUTE, new HttpError(status, code)));

  await pressButton(START_TRIAL);

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a purchase that the server missed is completed without a second charge', async () => {
  const { api, services } = await renderPaywall();
  const purchase = jest.spyOn(services.billing, 'purchase');
  const restoreRoute = api.failRoute(RECEIPT_ROUTE, 'offline');
  await pressButton(START_TRIAL);
  await screen.findByText('Your purchase isn’t confirmed yet');
  restoreRoute();

  await pressButton('Restore purchases');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  expect(api.entitlement.state).toBe('trial');
  expect(purchase).toHaveBeenCalledTimes(1);
});

test('Restore without a purchase says so', async () => {
  await renderPaywall();

  await pressButton('Restore');

  expect(await screen.findByText('No purchase to restore')).toBeOnTheScreen();
});

test('Restore with a purchase closes the Paywall', async () => {
  await renderPaywall(({ services }) => services.billing.purchase({ withTrial: false }));

  await pressButton('Restore');

  await screen.findByRole('tab', { name: 'Home' });
  expect(screen.queryByRole('heading', PAYWALL_HEADING)).toBeNull();
});

test('an unavailable store offers no purchase', async () => {
  await renderPaywall(({ services }) => (services.billing.behavior = 'unavailable'));

  expect(await screen.findByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /trial|Subscribe/ })).toBeNull();
});

test('Retry loads the offer once the store is back', async () => {
  const app = await renderPaywall(({ services }) => (services.billing.behavior = 'unavailable'));
  app.services.billing.behavior = 'succeed';

  await pressButton('Retry');

  expect(await screen.findByRole('button', { name: START_TRIAL })).toBeOnTheScreen();
});

test('a subscriber is sent to the store instead of being offered a purchase', async () => {
  const { services } = await renderSettings({ isSubscribed: true });
  await pressButton(/Premium is active/);

  await pressButton('Manage subscription');

  expect(services.links.openStoreSubscriptions).toHaveBeenCalledTimes(1);
  expect(screen.queryByRole('button', { name: /trial|Subscribe/ })).toBeNull();
});
