import type { Answer } from '@/domain/quiz';

export interface Score {
  correctCount: number;
  answeredCount: number;
  percent: number;
  totalMs: number;
}

/** Rounded to a whole percent, and 0 while nothing is answered. */
export function getScorePercent(correctCount: number, answeredCount: number): number {
  return answeredCount === 0 ? 0 : Math.round((correctCount * 100) / answeredCount);
}

/** A timeout counts as answered and wrong. */
export function getScore(answers: readonly Answer[]): Score {
  const correctCount = answers.filter(({ verdict }) => verdict === 'correct').length;
  return {
    correctCount,
    answeredCount: answers.length,
    percent: getScorePercent(correctCount, answers.length),
    totalMs: answers.reduce((totalMs, { msTaken }) => totalMs + msTaken, 0),
  };
}
