import type { Chapter, QuestionResult, ResumePoint } from '@/api/generated';
import { shuffle } from '@/domain/shuffle';

export const RUN_LENGTHS = [10, 20, 'all'] as const;

export type RunLength = (typeof RUN_LENGTHS)[number];

/** `endIndex` is exclusive. */
interface QuestionRange {
  startIndex: number;
  endIndex: number;
}

export interface ResumeTarget {
  chapter: Chapter;
  resumeIndex: number;
}

type ResumeStage = 'start' | 'continue' | 'repeat';

export type AnswerCounts = Pick<Chapter, 'answeredCount' | 'correctCount'>;

/** Answering a question and reading its explanation. */
const SECONDS_PER_QUESTION = 15;

/** Stops at the chapter's end, and wraps to the first question on the run after that. */
export function getOrderedRange(
  questionCount: number,
  resumeIndex: number,
  runLength: RunLength,
): QuestionRange {
  if (runLength === 'all') return { startIndex: 0, endIndex: questionCount };
  const startIndex = resumeIndex < questionCount ? resumeIndex : 0;
  return { startIndex, endIndex: Math.min(startIndex + runLength, questionCount) };
}

export function selectRandomQuestions<Item>(
  questions: readonly Item[],
  runLength: RunLength,
): Item[] {
  return shuffle(questions).slice(0, runLength === 'all' ? questions.length : runLength);
}

/** Falls back to the start of the first open chapter. Null if no open chapter has a question. */
export function findResumeTarget(
  chapters: readonly Chapter[],
  resume: ResumePoint | null,
): ResumeTarget | null {
  const openChapters = chapters.filter(({ isLocked, questionCount }) => !isLocked && questionCount);
  const chapter = openChapters.find(({ id }) => id === resume?.chapterId) ?? openChapters[0];
  if (!chapter) return null;
  return { chapter, resumeIndex: chapter.id === resume?.chapterId ? resume.resumeIndex : 0 };
}

export function getResumeStage({ chapter, resumeIndex }: ResumeTarget): ResumeStage {
  if (resumeIndex > 0) return 'continue';
  return chapter.answeredCount === chapter.questionCount ? 'repeat' : 'start';
}

export function estimateMinutes(questionCount: number): number {
  return Math.ceil((questionCount * SECONDS_PER_QUESTION) / 60);
}

export function countQuestions(chapters: readonly Chapter[]): number {
  return chapters.reduce((total, chapter) => total + chapter.questionCount, 0);
}

export function countVerdicts(results: readonly QuestionResult[]): AnswerCounts {
  return {
    answeredCount: results.filter(({ verdict }) => verdict !== null).length,
    correctCount: results.filter(({ verdict }) => verdict === 'correct').length,
  };
}
