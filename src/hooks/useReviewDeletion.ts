import { useFocusEffect } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';

import { commitReviewDeletion, useReviewDeletionStore } from '@/store/reviewDeletion';

function commitOnLeave(): () => void {
  const unsubscribe = focusManager.subscribe(commitReviewDeletion);
  return () => {
    unsubscribe();
    commitReviewDeletion();
  };
}

/** Returns the staged question's id, and commits it when the screen or the app loses focus. */
export function useStagedReviewDeletion(): string | null {
  useFocusEffect(commitOnLeave);
  return useReviewDeletionStore((state) => state.stagedQuestionId);
}
