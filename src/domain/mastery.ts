import type { Chapter } from '@/api/generated';

export type MasteryLevel = 0 | 1 | 2 | 3;

/** Level 1 starts at one correct answer, 2 at half of the chapter, and 3 at mastery. */
export function getMasteryLevel({
  isMastered,
  correctCount,
  questionCount,
}: Chapter): MasteryLevel {
  if (isMastered) return 3;
  if (correctCount === 0) return 0;
  return correctCount * 2 >= questionCount ? 2 : 1;
}
