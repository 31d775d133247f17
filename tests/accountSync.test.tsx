import { waitFor } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { setUnconfirmedPurchase } from '@/store/entitlement';
import { usePreferencesStore } from '@/store/preferences';

import { ACTIVE_ENTITLEMENT } from '../dev/api/fixtures';
import { HttpError } from '../dev/api/state';
import { advanceTime } from './support/actions';
import { renderApp, returnToForeground } from './support/renderApp';

const HOME_ROUTES = [
  'GET /chapters',
  'GET /daily/practice',
  'GET /daily/today',
  'GET /entitlement',
  'GET /progress',
  'GET /review/summary',
  'GET /settings',
];

const getRequestedRoutes = (api) => api.requests.map(({ route }) => route).sort();
const setDeviceTimezone = (timeZone) => getCalendars.mockReturnValue([{ timeZone }]);

afterEach(() => setDeviceTimezone('Asia/Tokyo'));

describe('Home', () => {
  test('starts every request at launch without waiting for a response', async () => {
    const { api } = await renderApp({
      arrange: ({ api }) => HOME_ROUTES.forEach((route) => api.holdRoute(route)),
    });

    await waitFor(() => expect(getRequestedRoutes(api)).toEqual(HOME_ROUTES));
  });

  test('is refetched on foreground', async () => {
    const { api } = await renderApp();
    await advanceTime(100);
    api.requests.length = 0;

    await returnToForeground();

    await waitFor(() => expect(getRequestedRoutes(api)).toEqual(HOME_ROUTES));
  });
});

describe('settings', () => {
  test('a changed time zone is sent on foreground', async () => {
    const { api } = await renderApp();
    setDeviceTimezone('Europe/London');

    await returnToForeground();

    await waitFor(() => expect(api.settings.timezone).toBe('Europe/London'));
  });

  test('a refused time zone is sent once', async () => {
    setDeviceTimezone('Mars/Olympus');

    const { api } = await renderApp({
      arrange: ({ api }) => api.failRoute('PUT /settings', new HttpError(422, 'invalid_request')),
    });

    await advanceTime(60_000);

    expect(api.getRequests('PUT /settings')).toHaveLength(1);
  });

  test("the device's language becomes the locale of e-mail and notifications", async () => {
    const { api } = await renderApp({
      arrange: ({ api }) => (api.settings = { ...api.settings, locale: 'ja' }),
    });

    await waitFor(() => expect(api.settings.locale).toBe('en'));
  });

  test("the account's language and theme override the device's", async () => {
    const overrides = { language: 'ja', theme: 'dark' };

    const { api } = await renderApp({
      arrange: ({ api }) => (api.settings = { ...api.settings, ...overrides, locale: 'ja' }),
    });

    await waitFor(() => expect(usePreferencesStore.getState()).toMatchObject(overrides));
    expect(api.getRequests('PUT /settings')).toEqual([]);
  });
});

describe('device token', () => {
  test('is registered when the permission is granted', async () => {
    const { api, services } = await renderApp({
      arrange: ({ services }) => (services.push.permission = 'granted'),
    });

    await waitFor(() => expect(api.deviceRegistration).not.toBeNull());
    expect(api.deviceRegistration).toEqual(services.push.registrations[0]);
  });

  test('is registered on foreground after a change in the system settings', async () => {
    const { api, services } = await renderApp({
      arrange: ({ services }) => (services.push.permission = 'denied'),
    });
    expect(services.push.registrations).toEqual([]);
    services.push.permission = 'granted';

    await returnToForeground();

    await waitFor(() => expect(api.deviceRegistration).not.toBeNull());
  });
});

describe('entitlement', () => {
  test('is refetched when it expires, and so are the locks', async () => {
    const expiresAt = new Date(Date.now() + 10_000).toISOString();
    const { api } = await renderApp({
      arrange: ({ api }) => (api.entitlement = { ...ACTIVE_ENTITLEMENT, expiresAt }),
    });
    await advanceTime(9_000);
    expect(api.getRequests('GET /entitlement')).toHaveLength(1);
    api.entitlement = { ...ACTIVE_ENTITLEMENT, state: 'expired', expiresAt };

    await advanceTime(2_000);

    await waitFor(() => expect(api.getRequests('GET /chapters')).toHaveLength(2));
  });

  test('a purchase that never reached the server is submitted at the next launch', async () => {
    const { api } = await renderApp({
      arrange: async ({ api, services }) => {
        await services.billing.purchase({ withTrial: true });
        setUnconfirmedPurchase(api.session.user.id);
      },
    });

    await waitFor(() => expect(api.entitlement.state).toBe('trial'));
  });

  test("another account's unconfirmed purchase is not submitted", async () => {
    const app = await renderApp({
      arrange: async ({ services }) => {
        await services.billing.purchase({ withTrial: true });
        setUnconfirmedPurchase('another-account');
      },
    });

    await returnToForeground();

    expect(app.api.getRequests('POST /entitlement/receipt')).toEqual([]);
  });
});
