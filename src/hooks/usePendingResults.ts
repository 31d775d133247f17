import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import type { OutboxEntry } from '@/domain/outbox';
import { selectEntries, useOutboxStore } from '@/store/outbox';

import { useSession } from './useSession';

/**
 * Returns `data` with the unsent answers applied. A screen without focus ignores the outbox, so
 * that it does not re-render under the quiz on every answer.
 */
export function usePendingResults<Data>(
  data: Data,
  applyEntries: (data: NonNullable<Data>, entries: readonly OutboxEntry[]) => NonNullable<Data>,
): Data {
  const accountId = useSession().user.id;
  const isFocused = useIsFocused();
  const entries = useOutboxStore((state) => isFocused && selectEntries(state, accountId));
  return useMemo(
    () => (data && entries ? applyEntries(data, entries) : data),
    [data, entries, applyEntries],
  );
}
