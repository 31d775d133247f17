import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import type { ReviewItem } from '@/api/generated';
import { reviewItemsQuery } from '@/api/queries';
import { enqueueReviewAddition, enqueueReviewRemoval } from '@/store/outbox';

interface ReviewDeletion {
  /** The item that `undoDeletion` restores. */
  deletedItem: ReviewItem | null;
  deleteItem: (item: ReviewItem) => void;
  undoDeletion: () => void;
  dismissUndo: () => void;
}

export function useReviewDeletion(): ReviewDeletion {
  const queryClient = useQueryClient();
  const [deletedItem, setDeletedItem] = useState<ReviewItem | null>(null);

  function deleteItem(item: ReviewItem): void {
    enqueueReviewRemoval(item.questionId);
    setDeletedItem(item);
  }

  function undoDeletion(): void {
    if (!deletedItem) return;
    const { questionId, reason } = deletedItem;
    // An outbox entry has no question, so the row would otherwise wait for a refetch.
    queryClient.setQueryData(reviewItemsQuery.queryKey, (items = []) => [
      ...items.filter((item) => item.questionId !== questionId),
      deletedItem,
    ]);
    enqueueReviewAddition(questionId, reason);
    setDeletedItem(null);
  }

  return { deletedItem, deleteItem, undoDeletion, dismissUndo: () => setDeletedItem(null) };
}
