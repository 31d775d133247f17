import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { canOfferNotifications } from '@/domain/notifications';
import { useNotificationPermission } from '@/hooks/useNotifications';
import { useSession } from '@/hooks/useSession';
import { useSavedSettings } from '@/hooks/useSettings';
import { markAccountAsked, useNotificationPromptStore } from '@/store/notificationPrompt';
import { useRunHistoryStore } from '@/store/runHistory';

import { NotificationPromptSheet } from './NotificationPromptSheet';

/** Offers the daily notification when the enclosing screen has focus after a finished run. */
export function NotificationPrompt(): ReactElement | null {
  const isFocused = useIsFocused();
  const accountId = useSession().user.id;
  const { data: settings } = useSavedSettings();
  const { data: permission } = useNotificationPermission();
  const hasFinishedRun = useRunHistoryStore((state) => state.hasFinishedRun);
  const hasBeenAsked = useNotificationPromptStore((state) =>
    state.askedAccountIds.includes(accountId),
  );

  if (!settings || !permission || !hasFinishedRun) return null;
  const { notifyEnabled, notifyTime } = settings;
  const canOffer = canOfferNotifications({ notifyEnabled, permission, hasBeenAsked });
  return (
    <NotificationPromptSheet
      isOpen={canOffer && isFocused}
      initialTime={notifyTime}
      onAnswered={() => markAccountAsked(accountId)}
    />
  );
}
