import { queryOptions } from '@tanstack/react-query';

import {
  getChapter,
  getDailyQuestion,
  getProgress,
  getReviewSummary,
  getSettings,
  listChapterQuestions,
  listChapters,
  listPracticeEntries,
  listReviewItems,
  type DailyQuestion,
} from './generated';

/** Prefix of every query whose response changes when the learner answers a question. */
const STUDY_KEY = ['study'] as const;

export const queryKeys = {
  study: STUDY_KEY,
  chapters: [...STUDY_KEY, 'chapters'],
  chapterDetails: [...STUDY_KEY, 'chapterDetails'],
  chapter: (id: string) => [...STUDY_KEY, 'chapterDetails', id] as const,
  dailyQuestion: [...STUDY_KEY, 'daily', 'today'],
  practiceEntries: [...STUDY_KEY, 'daily', 'practice'],
  progress: [...STUDY_KEY, 'progress'],
  reviewItems: [...STUDY_KEY, 'review', 'items'],
  reviewSummary: [...STUDY_KEY, 'review', 'summary'],
  questions: ['questions'],
  chapterQuestions: (id: string) => ['questions', id] as const,
  settings: ['settings'],
  entitlement: ['entitlement'],
  offer: ['offer'],
  notificationPermission: ['notificationPermission'],
} as const;

export const chaptersQuery = queryOptions({
  queryKey: queryKeys.chapters,
  queryFn: async () => (await listChapters()).data,
});

export const createChapterQuery = (id: string) =>
  queryOptions({
    queryKey: queryKeys.chapter(id),
    queryFn: async () => (await getChapter({ path: { id } })).data,
  });

export const createChapterQuestionsQuery = (id: string) =>
  queryOptions({
    queryKey: queryKeys.chapterQuestions(id),
    queryFn: async () => (await listChapterQuestions({ path: { id } })).data,
    // An editor's correction reaches the learner on the next load.
    staleTime: 0,
  });

export async function fetchDailyQuestion(): Promise<DailyQuestion | null> {
  const { data } = await getDailyQuestion();
  // The generated client replaces a null body with an empty object.
  return data?.question ? data : null;
}

export const dailyQuestionQuery = queryOptions({
  queryKey: queryKeys.dailyQuestion,
  queryFn: fetchDailyQuestion,
});

export const practiceEntriesQuery = queryOptions({
  queryKey: queryKeys.practiceEntries,
  queryFn: async () => (await listPracticeEntries()).data,
});

export const progressQuery = queryOptions({
  queryKey: queryKeys.progress,
  queryFn: async () => (await getProgress()).data,
});

export const reviewItemsQuery = queryOptions({
  queryKey: queryKeys.reviewItems,
  queryFn: async () => (await listReviewItems()).data,
});

export const reviewSummaryQuery = queryOptions({
  queryKey: queryKeys.reviewSummary,
  queryFn: async () => (await getReviewSummary()).data,
});

export const settingsQuery = queryOptions({
  queryKey: queryKeys.settings,
  queryFn: async () => (await getSettings()).data,
});
