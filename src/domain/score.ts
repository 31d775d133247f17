import type { Chapter, Question } from '@/api/generated';
import { getAnsweredItems, type Answer, type Run } from '@/domain/quiz';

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

type ScoreLevel = 'perfect' | 'high' | 'middle' | 'low';

export function getScoreLevel({ correctCount, answeredCount, percent }: Score): ScoreLevel {
  if (correctCount === answeredCount) return 'perfect';
  if (percent >= 80) return 'high';
  return percent >= 50 ? 'middle' : 'low';
}

/** The score of each chapter that `run` drew on, in the order of `chapters`. */
export function getChapterScores(
  run: Run<Question, Answer>,
  chapters: readonly Chapter[],
): { chapter: Chapter; score: Score }[] {
  const answeredItems = getAnsweredItems(run);
  return chapters
    .map((chapter) => {
      const chapterItems = answeredItems.filter(({ item }) => item.chapterId === chapter.id);
      return { chapter, score: getScore(chapterItems.map(({ answer }) => answer)) };
    })
    .filter(({ score }) => score.answeredCount > 0);
}
