import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { queryKeys } from '@/api/queries';

/** Refetches the study data on screen. Unlike a background refetch, it reports a failure. */
export function useRefresh(): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.study }, { throwOnError: true }),
  });
}
