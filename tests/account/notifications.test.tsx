import { act, screen } from '@testing-library/react-native';

import { markRunFinished } from '@/store/runHistory';

import { advanceTime, enterText, pressButton, pressControl } from '../support/actions';
import { CORRECT_CHOICE, pressAfterLock } from '../support/quiz';
import { restartApp, returnToForeground } from '../support/renderApp';
import { renderHome, renderSettings } from '../support/screens';

const DENIED_MESSAGE = 'Notifications off in system settings';

const queryPrompt = () => screen.queryByRole('heading', { name: 'One question every morning' });
const getSwitch = () => screen.getByRole('switch', { name: 'Daily notification' });
const denyPermission = ({ services }) => (services.push.permission = 'denied');

async function finishRun() {
  await act(async () => markRunFinished());
  await advanceTime(0);
}

describe('the prompt', () => {
  async function renderPrompt() {
    const app = await renderHome();
    await finishRun();
    return app;
  }

  test('opens only on returning to Home from the first finished run', async () => {
    await renderHome();
    await pressButton('Solve it');
    await pressAfterLock(CORRECT_CHOICE);
    expect(queryPrompt()).toBeNull();

    await pressAfterLock('Next');

    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('accepting enables the notification at the chosen time', async () => {
    const { api } = await renderPrompt();
    await enterText('Notification time', '06:30');

    await pressButton('Turn on notifications');

    expect(api.settings).toMatchObject({ notifyEnabled: true, notifyTime: '06:30' });
    expect(queryPrompt()).toBeNull();
  });

  test('offers 07:00', async () => {
    await renderPrompt();

    expect(screen.getByLabelText('Notification time')).toHaveDisplayValue('07:00');
  });

  test('declining leaves the setting off and the permission unrequested', async () => {
    const { api, services } = await renderPrompt();

    await pressButton('Not now');

    expect(api.settings.notifyEnabled).toBe(false);
    expect(services.push.permission).toBe('undetermined');
  });

  test('stays open with a message when the save fails', async () => {
    const { api } = await renderPrompt();
    api.failRoute('PUT /settings');

    await pressButton('Turn on notifications');

    expect(await screen.findByText('Couldn’t turn on notifications')).toBeOnTheScreen();
  });

  test('does not return after a restart', async () => {
    const app = await renderPrompt();
    await pressButton('Not now');

    await restartApp(app);

    await screen.findByRole('button', { name: /^Chapter 1: / });
    expect(queryPrompt()).toBeNull();
  });

  test('is shown to the next account on the phone', async () => {
    const app = await renderPrompt();
    await pressButton('Not now');
    const { session } = app.api;
    app.services.tokenStorage.session = { ...session, user: { ...session.user, id: 'account-2' } };

    await restartApp(app);

    expect(await screen.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  });

  test('is skipped for a learner who has used the switch in Settings', async () => {
    await renderSettings();
    await pressControl('switch', 'Daily notification');
    await pressControl('switch', 'Daily notification');
    await pressControl('tab', 'Home');

    await finishRun();

    expect(queryPrompt()).toBeNull();
  });
});

describe('Settings', () => {
  test('the switch requests the permission and registers the device', async () => {
    const { api, services } = await renderSettings();

    await pressControl('switch', 'Daily notification');

    expect(getSwitch()).toBeChecked();
    expect(api.deviceRegistration).toEqual(services.push.registrations[0]);
  });

  test('a new time is saved', async () => {
    const { api } = await renderSettings();
    await pressControl('switch', 'Daily notification');

    await enterText('Notification time', '21:15');

    expect(api.settings.notifyTime).toBe('21:15');
  });

  test('a denied permission is shown with a link to the system settings', async () => {
    const { services } = await renderSettings({ arrange: denyPermission });

    await pressControl('link', 'Open system settings');

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('after a denial the switch stays off and opens the system settings', async () => {
    const { services } = await renderSettings({ arrange: denyPermission });

    await pressControl('switch', 'Daily notification');

    expect(getSwitch()).not.toBeChecked();
    expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('a permission granted in the system settings is noticed on foreground', async () => {
    const { services } = await renderSettings({ arrange: denyPermission });
    await pressControl('switch', 'Daily notification');
    services.push.permission = 'granted';

    await returnToForeground();
    await advanceTime(0);

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
    expect(getSwitch()).toBeChecked();
  });
});
