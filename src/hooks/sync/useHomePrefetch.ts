import { usePrefetchQuery } from '@tanstack/react-query';

import {
  chaptersQuery,
  dailyQuestionQuery,
  practiceEntriesQuery,
  progressQuery,
  reviewSummaryQuery,
} from '@/api/queries';

/** Starts all of Home's requests together, whichever component ends up reading each. */
export function useHomePrefetch(): void {
  usePrefetchQuery(chaptersQuery);
  usePrefetchQuery(dailyQuestionQuery);
  usePrefetchQuery(practiceEntriesQuery);
  usePrefetchQuery(progressQuery);
  usePrefetchQuery(reviewSummaryQuery);
}
