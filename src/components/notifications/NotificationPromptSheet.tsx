import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { useEnableNotifications } from '@/hooks/useNotifications';
import { useTranslation } from '@/lib/i18n';

import { NotificationPreview } from './NotificationPreview';
import { NotificationTimeRow } from './NotificationTimeRow';

interface NotificationPromptSheetProps {
  isOpen: boolean;
  initialTime: string;
  /** Called once the learner has accepted, refused or dismissed the prompt. */
  onAnswered: () => void;
}

export function NotificationPromptSheet({
  isOpen,
  initialTime,
  onAnswered,
}: NotificationPromptSheetProps): ReactElement {
  const { t } = useTranslation();
  const [notifyTime, setNotifyTime] = useState(initialTime);
  const enabling = useEnableNotifications();

  function acceptPrompt(): void {
    enabling.mutate(
      { notifyTime },
      {
        onSuccess: (outcome) => {
          if (outcome !== 'saveFailed') onAnswered();
        },
      },
    );
  }

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onAnswered}
      illustration={<NotificationPreview time={notifyTime} />}
      title={t('settings.prompt.title')}
      message={t('settings.prompt.message')}
      primaryAction={{
        icon: 'notifications',
        label: t('settings.prompt.accept'),
        isPending: enabling.isPending,
        onPress: acceptPrompt,
      }}
      secondaryAction={{
        variant: 'text',
        label: t('settings.prompt.decline'),
        onPress: onAnswered,
      }}
    >
      <ListGroup>
        <NotificationTimeRow value={notifyTime} onChange={setNotifyTime} />
      </ListGroup>
      {(enabling.isError || enabling.data === 'saveFailed') && (
        <Notice
          tone="danger"
          title={t('settings.prompt.failed')}
          message={t('settings.checkConnection')}
        />
      )}
    </ConfirmationSheet>
  );
}
