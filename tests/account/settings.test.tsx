import { screen } from '@testing-library/react-native';

import { COLORS } from '@/lib/themeTokens';

import { ACTIVE_ENTITLEMENT } from '../../dev/api/fixtures';
import { advanceTime, pressButton, pressControl } from '../support/actions';
import { renderSettings } from '../support/screens';

const renderWithSettings = (settings) =>
  renderSettings({ arrange: ({ api }) => (api.settings = { ...api.settings, ...settings }) });

test.each([
  ['Japanese translation', { showTranslation: false }],
  ['Timer', { timerSeconds: 10 }],
  ['Audio autoplay', { autoplayAudio: false }],
])('the "%s" switch saves %o', async (name, expected) => {
  const { api } = await renderSettings();

  await pressControl('switch', name);

  expect(api.settings).toMatchObject(expected);
});

test('switching the timer off hides its stepper', async () => {
  const { api } = await renderWithSettings({ timerSeconds: 5 });

  await pressControl('switch', 'Timer');

  expect(api.settings.timerSeconds).toBeNull();
  expect(screen.queryByText('Per question')).toBeNull();
});

test.each([
  [4, 'One second less', 3],
  [9, 'One second more', 10],
])('from %i seconds, "%s" stops at %i', async (timerSeconds, name, expectedSeconds) => {
  const { api } = await renderWithSettings({ timerSeconds });

  await pressButton(name);
  await pressButton(name);

  expect(api.settings.timerSeconds).toBe(expectedSeconds);
  expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('changes made during a slow save show at once and reach the server in order', async () => {
  const { api } = await renderWithSettings({ timerSeconds: 5 });
  const releaseRoute = api.holdRoute('PUT /settings');
  await pressButton('One second more');
  await pressButton('One second more');
  expect(screen.getByText('7 s')).toBeOnTheScreen();
  expect(api.getRequests('PUT /settings')).toHaveLength(1);

  releaseRoute();
  await advanceTime(100);

  expect(api.settings.timerSeconds).toBe(7);
});

test('choosing Japanese translates the screen', async () => {
  await renderSettings();

  await pressControl('radio', '日本語');

  expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
});

test('choosing Dark recolors the screen', async () => {
  await renderSettings();

  await pressControl('radio', 'Dark');

  const title = screen.getByRole('heading', { name: 'Settings' });
  expect(title).toHaveStyle({ color: COLORS.dark.textPrimary });
});

test('a failed save is shown and undone', async () => {
  const { api } = await renderSettings();
  api.failRoute('PUT /settings');

  await pressControl('switch', 'Audio autoplay');

  expect(await screen.findByText(/^Couldn’t save/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Audio autoplay' })).toBeChecked();
});

test('settings that failed to load show no defaults and leave Sign out available', async () => {
  await renderSettings({ arrange: ({ api }) => api.failRoute('GET /settings') });

  expect(await screen.findByText('Couldn’t load your settings')).toBeOnTheScreen();
  expect(screen.queryByRole('switch')).toBeNull();
  expect(screen.getByRole('button', { name: /^Sign out/ })).toBeEnabled();
});

test.each([
  [{ state: 'none' }, 'Free plan', 'Premium opens every chapter and Review'],
  [{ state: 'trial' }, 'Free trial', 'Billing begins Feb 21, 2099'],
  [{ state: 'trial', willRenew: false }, 'Free trial', 'Available until Feb 21, 2099'],
  [{ state: 'active' }, 'Premium is active', 'Renews Feb 21, 2099'],
  [{ state: 'active', willRenew: false }, 'Premium is active', 'Available until Feb 21, 2099'],
  [{ state: 'grace' }, 'Payment problem', 'Update your payment method by Feb 21, 2099'],
  [{ state: 'expired' }, 'Premium has ended', 'Your progress is saved. Resume any time'],
])('the entitlement %o is shown as "%s"', async (entitlement, title, detail) => {
  const expiresAt = new Date(2099, 1, 21, 12).toISOString();

  await renderSettings({
    arrange: ({ api }) => (api.entitlement = { ...ACTIVE_ENTITLEMENT, expiresAt, ...entitlement }),
  });

  expect(screen.getByRole('button', { name: title })).toContainElement(screen.getByText(detail));
});

test('a payment problem leads to the store', async () => {
  const { services } = await renderSettings({
    arrange: ({ api }) => (api.entitlement = { ...ACTIVE_ENTITLEMENT, state: 'grace' }),
  });

  await pressButton('Payment problem');

  expect(services.links.openStoreSubscriptions).toHaveBeenCalledTimes(1);
});

test('Restore purchases confirms and updates the status', async () => {
  await renderSettings({
    arrange: ({ services }) => services.billing.purchase({ withTrial: false }),
  });

  await pressButton('Restore purchases');

  expect(await screen.findByText('Your purchase is restored')).toBeOnTheScreen();
  expect(screen.getByText('Premium is active')).toBeOnTheScreen();
});

test('Restore purchases says when there is nothing to restore', async () => {
  await renderSettings();

  await pressButton('Restore purchases');

  expect(await screen.findByText('No purchase to restore')).toBeOnTheScreen();
});

test('the Privacy policy row opens its page', async () => {
  const { services } = await renderSettings();

  await pressControl('link', 'Privacy policy');

  expect(services.links.openPage).toHaveBeenCalledWith('https://api.test/privacy?lang=en');
});
