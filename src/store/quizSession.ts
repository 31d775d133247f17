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

import { enqueueAttempt } from './outbox';
import { markRunFinished } from './runHistory';

interface QuizSessionState {
  session: QuizSession | null;
}

export const useQuizSessionStore = create<QuizSessionState>()(() => ({ session: null }));

/** Returns the new session, or null if the run ignored `event`. */
function applyEvent(event: RunEvent<ChoiceAnswer>): QuizSession | null {
  const previousSession = useQuizSessionStore.getState().session;
  if (!previousSession) return null;
  const session = { ...previousSession, run: reduceRun(previousSession.run, event) };
  if (session.run === previousSession.run) return null;
  useQuizSessionStore.setState({ session });
  if (isSessionFinished(session)) markRunFinished();
  return session;
}

export function startQuizSession(
  questions: readonly Question[],
  origin: QuizOrigin,
  { isRetry = false } = {},
): void {
  useQuizSessionStore.setState(({ session }) => ({
    session: { id: (session?.id ?? 0) + 1, origin, isRetry, run: createRun(questions) },
  }));
}

/** Records one attempt for the first answer to the question at `index`, and ignores the rest. */
export function submitAnswer(index: number, answer: ChoiceAnswer): void {
  const session = applyEvent({ type: 'answer', index, answer });
  if (!session) return;
  enqueueAttempt({
    question: getCurrentItem(session.run),
    chosenIndex: answer.chosenIndex,
    msTaken: answer.msTaken,
    mode: getAttemptMode(session.origin),
    isRetry: session.isRetry,
  });
}

/** Leaves the explanation of the question at `index`. */
export function advanceRun(index: number): void {
  applyEvent({ type: 'next', index });
}

export function clearQuizSession(): void {
  useQuizSessionStore.setState({ session: null });
}
