import { focusManager, onlineManager } from '@tanstack/react-query';

import { ApiError } from '@/api/errors';
import type { Session } from '@/api/generated';
import type { Unsubscribe } from '@/services/types';

import { getEntries, useOutboxStore } from './outbox';
import { flushOutbox, type SettledListener } from './outboxFlush';

const INITIAL_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 60_000;

function getRetryDelayMs(error: unknown, failureCount: number): number {
  const retryAfterSeconds = error instanceof ApiError ? error.retryAfterSeconds : null;
  return retryAfterSeconds
    ? retryAfterSeconds * 1000
    : Math.min(INITIAL_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
}

/** Flushes now, on every new entry, on reconnection, on foreground, and after a failure's delay. */
export function scheduleOutboxFlushes(session: Session, onSettled: SettledListener): Unsubscribe {
  let isFlushing = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function flushEntries(): Promise<void> {
    if (isFlushing || getEntries(session.user.id).length === 0) {
      return;
    }
    clearTimeout(retryTimer);
    isFlushing = true;
    try {
      await flushOutbox(session, onSettled);
      failureCount = 0;
    } catch (error) {
      if (!isStopped) {
        retryTimer = setTimeout(flushEntries, getRetryDelayMs(error, failureCount++));
      }
    } finally {
      isFlushing = false;
    }
  }

  const unsubscribers = [
    useOutboxStore.subscribe(flushEntries),
    onlineManager.subscribe((isOnline) => isOnline && flushEntries()),
    focusManager.subscribe((isFocused) => isFocused && flushEntries()),
  ];
  void flushEntries();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
