import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { useTranslation } from '@/lib/i18n';
import { useServices } from '@/services/context';
import type { TimePickerProps } from '@/services/types';

export function NotificationTimeRow(
  props: Pick<TimePickerProps, 'value' | 'onChange'>,
): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  return (
    <ListRow
      icon="alarm"
      title={t('settings.notifications.time')}
      trailing={
        <TimePicker {...props} accessibilityLabel={t('settings.notifications.timePicker')} />
      }
    />
  );
}
