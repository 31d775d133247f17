import type { Attempt, Question } from '@/api/generated';
import { getChoiceVerdict, type Answer, type Run } from '@/domain/quiz';

export type QuizOrigin =
  | { type: 'chapter'; mode: 'order' | 'random' }
  | { type: 'daily'; isToday: boolean }
  | { type: 'review' }
  | { type: 'mixedDrill' }
  | { type: 'lowAccuracyDrill' };

export interface ChoiceAnswer extends Answer {
  /** Null is a timeout. */
  chosenIndex: number | null;
}

export type QuizRun = Run<Question, ChoiceAnswer>;

export interface QuizSession {
  id: number;
  origin: QuizOrigin;
  /** True in "Retry wrong ones". */
  isRetry: boolean;
  run: QuizRun;
}

export function getAttemptMode(origin: QuizOrigin): Attempt['mode'] {
  switch (origin.type) {
    case 'chapter':
      return origin.mode;
    case 'daily':
    case 'review':
      return origin.type;
    case 'mixedDrill':
    case 'lowAccuracyDrill':
      return 'random';
  }
}

/** A drill hides the chapter until the answer, because the chapter gives the answer away. */
export function isDrill(origin: QuizOrigin): boolean {
  return origin.type === 'mixedDrill' || origin.type === 'lowAccuracyDrill';
}

/** A choice made at or after `limitMs` is a timeout, even if the timer has not fired yet. */
export function createChoiceAnswer(
  { correctIndex }: Pick<Question, 'correctIndex'>,
  chosenIndex: number | null,
  elapsedMs: number,
  limitMs: number | null,
): ChoiceAnswer {
  if (limitMs !== null && elapsedMs >= limitMs) {
    return { verdict: 'timeout', chosenIndex: null, msTaken: limitMs };
  }
  return { verdict: getChoiceVerdict(chosenIndex, correctIndex), chosenIndex, msTaken: elapsedMs };
}

/** A daily run has one question and no Result, so it is finished once that is answered. */
export function isSessionFinished({ origin, run }: QuizSession): boolean {
  return origin.type === 'daily' ? run.phase !== 'question' : run.phase === 'result';
}
