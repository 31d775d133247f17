import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { ApiError, getFailureKind, isForbidden } from '@/api/errors';
import { getQuestion } from '@/api/generated';
import { dailyQuestionQuery } from '@/api/queries';
import { Mascot } from '@/components/mascots/Mascot';
import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useStartQuiz } from '@/hooks/useStartQuiz';
import { useTranslation } from '@/lib/i18n';
import { useServices } from '@/services/context';

const NOT_FOUND_STATUS = 404;

function getRefusalReason(error: Error): 'locked' | 'missing' | null {
  if (isForbidden(error)) {
    return 'locked';
  }
  return error instanceof ApiError && error.status === NOT_FOUND_STATUS ? 'missing' : null;
}

/** Opens the question of a tapped notification. A tap before sign-in waits in `PushService`. */
export function NotificationTapHandler(): ReactElement | null {
  const { push } = useServices();
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const startQuiz = useStartQuiz();

  const { mutate, error, variables, reset } = useMutation({
    /** A `questionId` of null opens today's question. */
    mutationFn: async (questionId: string | null) => {
      const [daily, response] = await Promise.all([
        queryClient.fetchQuery({ ...dailyQuestionQuery, staleTime: 0 }),
        questionId === null ? null : getQuestion({ path: { id: questionId } }),
      ]);
      const question = response?.data ?? daily?.question;
      if (question) {
        startQuiz([question], { type: 'daily', isToday: question.id === daily?.question.id });
      }
    },
  });

  useEffect(() => push.onOpen(mutate), [push, mutate]);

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
          onPress: () => mutate(null),
        },
      }
    : {
        title: t(`common.errors.${failureKind}.title`),
        message: t(`common.errors.${failureKind}.message`),
        primaryAction: { label: t('common.retry'), onPress: () => mutate(variables) },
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
