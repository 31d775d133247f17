import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DailyQuestion, PracticeEntry } from '@/api/generated';
import { dailyQuestionQuery, practiceEntriesQuery } from '@/api/queries';

/** The data is null when no question has ever been scheduled. */
export function useDailyQuestion(): UseQueryResult<DailyQuestion | null> {
  return useQuery(dailyQuestionQuery);
}

export function usePracticeEntries(): UseQueryResult<PracticeEntry[]> {
  return useQuery(practiceEntriesQuery);
}
