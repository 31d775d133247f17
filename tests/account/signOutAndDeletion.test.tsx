import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { enqueueAnswer, pressButton } from '../support/actions';
import { setOnline } from '../support/renderApp';
import { findWelcome, renderSettings } from '../support/screens';

test('a confirmed sign-out revokes the session and returns to Welcome', async () => {
  const { api } = await renderSettings();
  await pressButton('Sign out');

  await pressButton('Sign out');

  expect(await findWelcome()).toBeOnTheScreen();
  expect(api.getRequests('POST /auth/logout')).toHaveLength(1);
});

test('sign-out warns about unsent answers', async () => {
  const app = await renderSettings();
  await setOnline(app, false);
  await enqueueAnswer(app);

  await pressButton('Sign out');

  expect(screen.getByText('1 answer hasn’t been sent')).toBeOnTheScreen();
});

test('an offline sign-out succeeds and invalidates the device token', async () => {
  const app = await renderSettings({
    arrange: ({ services }) => (services.push.permission = 'granted'),
  });
  await waitFor(() => expect(app.services.push.isRegistered).toBe(true));
  await setOnline(app, false);
  await pressButton('Sign out');

  await pressButton('Sign out');

  await waitFor(() => expect(app.services.tokenStorage.session).toBeNull());
  expect(app.services.push.isRegistered).toBe(false);
});

test('deletion says that the store subscription continues', async () => {
  await renderSettings();

  await pressButton('Delete account');

  expect(screen.getByText('This doesn’t cancel your subscription')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'Manage in the store' })).toBeOnTheScreen();
});

test('a cancelled deletion sends no request', async () => {
  const { api } = await renderSettings();
  await pressButton('Delete account');

  await pressButton('Cancel');

  expect(api.getRequests('DELETE /account')).toEqual([]);
});

test('a confirmed deletion returns to Welcome', async () => {
  const { api } = await renderSettings();
  await pressButton('Delete account');

  await pressButton('Delete account');

  expect(await findWelcome()).toBeOnTheScreen();
  expect(api.getRequests('DELETE /account')).toHaveLength(1);
});

test('a deletion erases the unsent answers from the phone', async () => {
  const app = await renderSettings();
  app.api.failRoute('POST /attempts');
  await enqueueAnswer(app);
  await pressButton('Delete account');

  await pressButton('Delete account');

  await findWelcome();
  expect(await AsyncStorage.getItem('outbox')).not.toContain('chapter-1-question-1');
});

test('a failed deletion is shown and keeps the session', async () => {
  const { api, services } = await renderSettings();
  api.failRoute('DELETE /account');
  await pressButton('Delete account');

  await pressButton('Delete account');

  expect(await screen.findByText('Couldn’t delete your account')).toBeOnTheScreen();
  expect(services.tokenStorage.session).toEqual(api.session);
});
