import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Chapter, ChapterDetail, Question } from '@/api/generated';
import { chaptersQuery, createChapterQuery, createChapterQuestionsQuery } from '@/api/queries';

export function useChapters(): UseQueryResult<Chapter[]> {
  return useQuery(chaptersQuery);
}

/** The chapter's entry in the chapter list, once that has loaded. */
export function useChapterSummary(chapterId: string | null): Chapter | undefined {
  return useChapters().data?.find(({ id }) => id === chapterId);
}

export function useChapter(chapterId: string): UseQueryResult<ChapterDetail> {
  return useQuery(createChapterQuery(chapterId));
}

export function useChapterQuestions(chapterId: string): UseQueryResult<Question[]> {
  return useQuery(createChapterQuestionsQuery(chapterId));
}
