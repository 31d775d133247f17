import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getQuestion } from '@/api/generated';
import { fetchDailyQuestion, settingsQuery } from '@/api/queries';
import { useServices } from '@/services/context';

import { useStartQuiz } from './useStartQuiz';

interface NotifiedQuestion {
  /** Why the latest tap opened no question. */
  error: Error | null;
  retry: () => void;
  openDailyQuestion: () => void;
  reset: () => void;
}

/** Opens the question of a tapped notification. A tap before sign-in waits in `PushService`. */
export function useNotifiedQuestion(): NotifiedQuestion {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const startQuiz = useStartQuiz();

  const { mutate, error, variables, reset } = useMutation({
    mutationFn: async (questionId: string | null) => {
      const [daily, response] = await Promise.all([
        // Bypasses the cache, whose requests are cancelled when the outbox stores an answer.
        fetchDailyQuestion(),
        questionId === null ? null : getQuestion({ path: { id: questionId } }),
        // On a cold start, the question must not appear with the default settings.
        queryClient.prefetchQuery(settingsQuery),
      ]);
      const question = response?.data ?? daily?.question;
      return { question, isToday: question?.id === daily?.question.id };
    },
  });

  /** A `questionId` of null opens today's question. */
  function openQuestion(questionId: string | null): void {
    mutate(questionId, {
      onSuccess: ({ question, isToday }) =>
        question && startQuiz([question], { type: 'daily', isToday }),
    });
  }

  const handleTap = useEffectEvent(openQuestion);
  useEffect(() => push.onOpen((questionId) => handleTap(questionId)), [push]);

  return {
    error,
    retry: () => openQuestion(variables ?? null),
    openDailyQuestion: () => openQuestion(null),
    reset,
  };
}
