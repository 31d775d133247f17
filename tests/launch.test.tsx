import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { advanceTime, enqueueAnswer, pressButton } from './support/actions';
import { renderApp, restartApp, returnToForeground, setOnline } from './support/renderApp';
import { findHome, findWelcome } from './support/screens';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));

const renderOffline = () => renderApp({ arrange: ({ api }) => (api.isReachable = false) });

describe('launch', () => {
  test('hides the splash screen and opens Home with a stored session', async () => {
    await renderApp();

    expect(await findHome()).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('an unreadable stored session leads to sign-in', async () => {
    await renderApp({
      arrange: ({ services }) => (services.tokenStorage.load = () => Promise.reject(new Error())),
    });

    expect(await findWelcome()).toBeOnTheScreen();
  });

  test('Retry stays on "Connection required" while offline', async () => {
    await renderOffline();

    await pressButton('Retry');

    expect(screen.getByText('Connection required')).toBeOnTheScreen();
  });

  test('Retry opens Home once the network is back', async () => {
    await setOnline(await renderOffline(), true);

    await pressButton('Retry');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('an offline launch says how many answers are unsent', async () => {
    const app = await renderApp();
    await setOnline(app, false);
    await enqueueAnswer(app);

    await restartApp(app);

    expect(screen.getByText(/^1 answer is saved on this phone/)).toBeOnTheScreen();
  });

  test('a rendering error is reported and can be retried', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const { api, services } = await renderApp({
      arrange: ({ api }) => (api.dailyQuestions[0].sentence = null),
    });
    await screen.findByText('Something went wrong');
    api.dailyQuestions = [];

    await pressButton('Retry');

    expect(await findHome()).toBeOnTheScreen();
    expect(services.reportError).toHaveBeenCalledWith(expect.any(TypeError), expect.anything());
    consoleError.mockRestore();
  });
});

describe('a failed request', () => {
  test('shows an error after 15 seconds, and Retry loads the screen', async () => {
    let restoreRoute;
    await renderApp({
      arrange: ({ api }) => (restoreRoute = api.failRoute('GET /chapters', 'hang')),
    });
    await advanceTime(15_100);
    expect(screen.getByText('Couldn’t load')).toBeOnTheScreen();

    restoreRoute();
    await pressButton('Retry');

    expect(await findHome()).toBeOnTheScreen();
  });

  test('keeps the content that was already loaded', async () => {
    const { api } = await renderApp();
    await findHome();
    api.failRoute('GET /chapters');

    await returnToForeground();
    await advanceTime(100);

    expect(screen.getByText('Study by topic')).toBeOnTheScreen();
  });
});

test('a 401 returns to sign-in and deletes the stored session', async () => {
  const { services } = await renderApp({
    arrange: ({ api }) => (api.session = { ...api.session, token: 'another-token' }),
  });

  expect(await findWelcome()).toBeOnTheScreen();
  expect(services.tokenStorage.session).toBeNull();
});
