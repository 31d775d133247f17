import { create } from 'zustand';

import type { Question } from '@/api/generated';
import { createRun, getCurrentItem, reduceRun, type RunEvent } from '@/domain/quiz';
import {
  getAttemptMode,
  isSessionFinished,
  type ChoiceAnswer,
  type QuizOrigin,
  type QuizSession,
} from '@/domain/quizSession';
import { enqueueAttempt } from '@/store/outbox';
import { useRunHistoryStore } from '@/store/runHistory';

interface QuizSessionState {
  session: QuizSession | null;
  startSession: (questions: readonly Question[], origin: QuizOrigin, isRetry?: boolean) => void;
  /** Records one attempt for the first answer to the question at `index`, and ignores the rest. */
  submitAnswer: (index: number, answer: ChoiceAnswer) => void;
  /** Leaves the explanation of the question at `index`. */
  advanceRun: (index: number) => void;
  clearSession: () => void;
}

export const useQuizSessionStore = create<QuizSessionState>()((set, get) => {
  /** Returns the new session, or null if the run ignored `event`. */
  function applyEvent(event: RunEvent<ChoiceAnswer>): QuizSession | null {
    const previousSession = get().session;
    if (!previousSession) return null;
    const session = { ...previousSession, run: reduceRun(previousSession.run, event) };
    if (session.run === previousSession.run) return null;
    set({ session });
    if (isSessionFinished(session)) useRunHistoryStore.getState().markRunFinished();
    return session;
  }

  return {
    session: null,
    startSession: (questions, origin, isRetry = false) => {
      const id = (get().session?.id ?? 0) + 1;
      set({ session: { id, origin, isRetry, run: createRun(questions) } });
    },
    submitAnswer: (index, answer) => {
      const session = applyEvent({ type: 'answer', index, answer });
      if (!session) return;
      enqueueAttempt({
        question: getCurrentItem(session.run),
        chosenIndex: answer.chosenIndex,
        msTaken: answer.msTaken,
        mode: getAttemptMode(session.origin),
        isRetry: session.isRetry,
      });
    },
    advanceRun: (index) => {
      applyEvent({ type: 'next', index });
    },
    clearSession: () => set({ session: null }),
  };
});
