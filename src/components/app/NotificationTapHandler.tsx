import type { ReactElement } from 'react';

import { ApiError, getFailureKind, isForbidden } from '@/api/errors';
import { Mascot } from '@/components/mascots/Mascot';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useNotifiedQuestion } from '@/hooks/useNotifiedQuestion';
import { useTranslation } from '@/lib/i18n';

const NOT_FOUND_STATUS = 404;

function getRefusalReason(error: Error): 'locked' | 'missing' | null {
  if (isForbidden(error)) {
    return 'locked';
  }
  return error instanceof ApiError && error.status === NOT_FOUND_STATUS ? 'missing' : null;
}

/** Opens the question of a tapped notification, or a sheet that says why it cannot be opened. */
export function NotificationTapHandler(): ReactElement | null {
  const { t } = useTranslation();
  const { error, retry, openDailyQuestion, reset } = useNotifiedQuestion();

  if (!error) {
    return null;
  }
  const refusalReason = getRefusalReason(error);
  const failureKind = getFailureKind(error);
  const content = refusalReason
    ? {
        title: t(`access.notifiedQuestion.${refusalReason}Title`),
        message: t(`access.notifiedQuestion.${refusalReason}Message`),
        primaryAction: {
          label: t('access.notifiedQuestion.openToday'),
          onPress: openDailyQuestion,
        },
      }
    : {
        title: t(`common.errors.${failureKind}.title`),
        message: t(`common.errors.${failureKind}.message`),
        primaryAction: { label: t('common.retry'), onPress: retry },
      };
  return (
    <ConfirmationSheet
      isOpen
      onClose={reset}
      illustration={<Mascot height={92} color="gold" face="smile" hasPencil />}
      secondaryAction={{ label: t('common.close'), onPress: reset }}
      {...content}
    />
  );
}
