import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Progress } from '@/api/generated';
import { progressQuery } from '@/api/queries';

export function useProgress(): UseQueryResult<Progress> {
  return useQuery(progressQuery);
}
