import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { reportProblem, type ProblemReport } from '@/api/generated';

export function useReportProblem(
  questionId: string,
): UseMutationResult<void, Error, ProblemReport> {
  return useMutation({
    mutationFn: async (body) => {
      await reportProblem({ path: { id: questionId }, body });
    },
  });
}
