import type { Attempt, Question } from '@/api/generated';
import type { Answer, Run } from '@/domain/quiz';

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
