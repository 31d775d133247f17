import { create } from 'zustand';

import { enqueueReviewRemoval } from './outbox';

interface ReviewDeletionState {
  /**
   * The deleted item that Undo can still restore. Its removal is sent only after that, because an
   * item that is added again gets a new due date.
   */
  stagedQuestionId: string | null;
}

export const useReviewDeletionStore = create<ReviewDeletionState>(() => ({
  stagedQuestionId: null,
}));

export function undoReviewDeletion(): void {
  useReviewDeletionStore.setState({ stagedQuestionId: null });
}

export function commitReviewDeletion(): void {
  const { stagedQuestionId } = useReviewDeletionStore.getState();
  if (stagedQuestionId === null) return;
  enqueueReviewRemoval(stagedQuestionId);
  useReviewDeletionStore.setState({ stagedQuestionId: null });
}

export function stageReviewDeletion(questionId: string): void {
  commitReviewDeletion();
  useReviewDeletionStore.setState({ stagedQuestionId: questionId });
}
