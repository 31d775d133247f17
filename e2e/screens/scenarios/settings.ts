import type { Scenario } from '../scenario';
import { abortRequests, setVisibility } from './actions';

export const settingsScenarios: Scenario[] = [
  {
    name: 'settings',
    async run({ page, signIn, t, getButton, getText, openTab, inspectState }) {
      await signIn({ isSubscribed: true, settings: { timerSeconds: 10 } });
      await openTab('Settings');
      await page.getByRole('switch', { name: t('settings.notifications.daily') }).click();
      await inspectState('settings', page.getByLabel(t('settings.notifications.timePicker')));

      await page.evaluate(() => (santakuFakes.push.permission = 'denied'));
      await setVisibility(page, 'hidden');
      await setVisibility(page, 'visible');
      await inspectState('settings-permission-denied', getText('settings.notifications.denied'), {
        isScrolled: true,
      });
      await inspectState('settings-end', getButton('settings.account.delete'), {
        isScrolled: true,
      });

      await getButton('settings.account.delete').click();
      await inspectState('settings-delete-account', getText('settings.deletion.title'));

      await getButton('common.cancel').click();
      await abortRequests(page, '/settings');
      await page.getByRole('switch', { name: t('settings.study.autoplay') }).click();
      await inspectState('settings-save-failed', getText('settings.saveFailed'));

      await page.reload();
      await openTab('Settings');
      await inspectState('settings-load-failed', getText('settings.loadFailed'));
    },
  },
];
