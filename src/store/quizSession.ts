import { create } from 'zustand';

import type { Question } from '@/api/generated';
import { createRun, reduceRun, type RunEvent } from '@/domain/quiz';
import type { ChoiceAnswer, QuizOrigin, QuizSession } from '@/domain/quizSession';

interface QuizSessionState {
  session: QuizSession | null;
  startSession: (questions: readonly Question[], origin: QuizOrigin, isRetry?: boolean) => void;
  /** Returns whether the run accepted `event`, so that its side effects happen once. */
  dispatch: (event: RunEvent<ChoiceAnswer>) => boolean;
  clearSession: () => void;
}

export const useQuizSessionStore = create<QuizSessionState>()((set, get) => ({
  session: null,
  startSession: (questions, origin, isRetry = false) => {
    const id = (get().session?.id ?? 0) + 1;
    set({ session: { id, origin, isRetry, run: createRun(questions) } });
  },
  dispatch: (event) => {
    const { session } = get();
    if (!session) return false;
    const run = reduceRun(session.run, event);
    if (run === session.run) return false;
    set({ session: { ...session, run } });
    return true;
  },
  clearSession: () => set({ session: null }),
}));
