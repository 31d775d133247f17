import type { OutboxEntry } from '@/domain/outbox';
import { useAuthStore } from '@/store/auth';
import { selectEntries, useOutboxStore } from '@/store/outbox';

export function usePendingEntries(): OutboxEntry[] {
  const accountId = useAuthStore((state) => state.session?.user.id);
  return useOutboxStore((state) => selectEntries(state, accountId));
}

export function useUnsentAnswerCount(): number {
  return usePendingEntries().filter((entry) => entry.type === 'attempt').length;
}
