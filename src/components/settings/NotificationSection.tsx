import type { ReactElement } from 'react';

import { NotificationTimeRow } from '@/components/notifications/NotificationTimeRow';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { isReceivingNotifications } from '@/domain/notifications';
import { useEnableNotifications, useNotificationPermission } from '@/hooks/useNotifications';
import { useSession } from '@/hooks/useSession';
import { useSettings, useSettingsEditor } from '@/hooks/useSettings';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import { useServices } from '@/services/context';
import { markAccountAsked } from '@/store/notificationPrompt';

import { SwitchRow } from './SwitchRow';

export function NotificationSection(): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const { links, reportError } = useServices();
  const accountId = useSession().user.id;
  const { notifyEnabled, notifyTime } = useSettings();
  const { changeSettings } = useSettingsEditor();
  const { data: permission = 'undetermined' } = useNotificationPermission();
  const enabling = useEnableNotifications();
  const isReceiving = isReceivingNotifications({ notifyEnabled, permission });

  function openSystemSettings(): void {
    links.openSystemSettings().catch(reportError);
  }

  function setNotificationsOn(isOn: boolean): void {
    markAccountAsked(accountId);
    if (!isOn) {
      void changeSettings({ notifyEnabled: false });
      return;
    }
    // After an earlier denial the system shows no dialog, so only its settings can switch it on.
    const wasDenied = permission === 'denied';
    enabling.mutate(
      {},
      {
        onSuccess: (outcome) => {
          if (wasDenied && outcome === 'denied') openSystemSettings();
        },
        onError: reportError,
      },
    );
  }

  return (
    <ListGroup title={t('settings.notifications.title')}>
      <SwitchRow
        icon="notifications"
        title={t('settings.notifications.daily')}
        value={isReceiving}
        onValueChange={setNotificationsOn}
      />
      {isReceiving && (
        <NotificationTimeRow
          value={notifyTime}
          onChange={(time) => changeSettings({ notifyTime: time })}
        />
      )}
      {permission === 'denied' && (
        <Notice
          tone="warning"
          title={t('settings.notifications.denied')}
          link={{
            label: t('settings.notifications.openSystemSettings'),
            onPress: openSystemSettings,
          }}
          style={tw`rounded-none`}
        />
      )}
    </ListGroup>
  );
}
