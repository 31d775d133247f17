import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { ACTIVE_ENTITLEMENT } from '../dev/api/fixtures';
import { renderApp } from './support/renderApp';
import { findButton, findHome } from './support/screens';

// These are literal values that phones hold. A new format needs a migration, not an edit here.
const storeVersion1 = (key, state) =>
  AsyncStorage.setItem(key, JSON.stringify({ state, version: 1 }));

test('a version 1 outbox is sent', async () => {
  const attempt = {
    questionId: 'chapter-1-question-1',
    chosenIndex: 1,
    msTaken: 900,
    mode: 'order',
    isRetry: false,
    createdAt: '2027-01-21T00:00:00.000Z',
  };
  const entries = [
    { id: 'first', type: 'attempt', isCorrect: true, attempt },
    { id: 'second', type: 'review', questionId: 'chapter-1-question-1', reason: 'lucky' },
  ];
  await storeVersion1('outbox', { entriesByAccount: { 'account-1': entries } });

  const { api } = await renderApp();

  await waitFor(() => expect(api.reviewItems).toMatchObject([{ reason: 'lucky' }]));
  expect(api.attempts).toEqual([{ id: 'first', ...attempt }]);
});

test('a version 1 entitlement applies until the server answers', async () => {
  const cache = { accountId: 'account-1', entitlement: ACTIVE_ENTITLEMENT, fetchedAt: Date.now() };
  await storeVersion1('entitlement', { cache, unconfirmedPurchaseAccountId: null });

  await renderApp({ arrange: ({ api }) => api.holdRoute('GET /entitlement') });

  expect(await findButton('Practice collection, 3 to solve')).toBeOnTheScreen();
});

test('a version 1 language applies before sign-in', async () => {
  await storeVersion1('preferences', { language: 'ja', theme: 'system' });

  await renderApp({ isSignedIn: false });

  expect(screen.getByRole('button', { name: /^メール/ })).toBeOnTheScreen();
});

test.each(['outbox', 'entitlement', 'preferences'])(
  'a corrupt "%s" value does not block the launch',
  async (key) => {
    await AsyncStorage.setItem(key, '{"state":');

    await renderApp();

    expect(await findHome()).toBeOnTheScreen();
  },
);
