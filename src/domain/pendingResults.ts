/** Shows results as they will be once the server has stored the outbox's `entries`. */

import type { ChapterDetail, DailyQuestion, QuestionResult } from '@/api/generated';
import { countVerdicts } from '@/domain/chapterRun';
import type { AttemptEntry, OutboxEntry } from '@/domain/outbox';
import type { Verdict } from '@/domain/quiz';

function getAttemptsNewestFirst(entries: readonly OutboxEntry[]): AttemptEntry[] {
  return entries.filter((entry) => entry.type === 'attempt').reverse();
}

function getVerdict({ attempt, isCorrect }: AttemptEntry): Verdict {
  if (attempt.chosenIndex === null) return 'timeout';
  return isCorrect ? 'correct' : 'wrong';
}

export function applyToResults<Result extends QuestionResult>(
  results: readonly Result[],
  entries: readonly OutboxEntry[],
): Result[] {
  const attempts = getAttemptsNewestFirst(entries);
  return results.map((result) => {
    const latest = attempts.find(({ attempt }) => attempt.questionId === result.id);
    return latest ? { ...result, verdict: getVerdict(latest) } : result;
  });
}

export function applyToDailyQuestion(
  daily: DailyQuestion,
  entries: readonly OutboxEntry[],
): DailyQuestion {
  const latest = getAttemptsNewestFirst(entries).find(
    ({ attempt }) => attempt.questionId === daily.question.id,
  );
  return latest
    ? { ...daily, verdict: getVerdict(latest), chosenIndex: latest.attempt.chosenIndex }
    : daily;
}

export function applyToChapter(
  chapter: ChapterDetail,
  entries: readonly OutboxEntry[],
): ChapterDetail {
  const sections = chapter.sections.map((section) => ({
    ...section,
    questions: applyToResults(section.questions, entries),
  }));
  const results = sections.flatMap(({ questions }) => questions);
  const lastOrderedIndex = getAttemptsNewestFirst(entries)
    .filter(({ attempt }) => attempt.mode === 'order' && !attempt.isRetry)
    .map(({ attempt }) => results.findIndex(({ id }) => id === attempt.questionId))
    .find((index) => index >= 0);
  const resumeIndex =
    lastOrderedIndex === undefined ? chapter.resumeIndex : (lastOrderedIndex + 1) % results.length;
  return { ...chapter, ...countVerdicts(results), sections, resumeIndex };
}
