import { ApiError } from '@/api/errors';
import { addReviewItem, removeReviewItem, uploadAttempts, type Session } from '@/api/generated';
import {
  takeLeadingAttempts,
  type AttemptEntry,
  type OutboxEntry,
  type ReviewEntry,
} from '@/domain/outbox';

import { getSession } from './auth';
import { getEntries, removeEntries } from './outbox';

const MAX_BATCH_SIZE = 200;
const INVALID_REQUEST_STATUS = 422;
const FINAL_REVIEW_STATUSES = [403, 404, INVALID_REQUEST_STATUS];

/** Called with the entries that the server has answered, just before they leave the outbox. */
export type SettledListener = (entries: OutboxEntry[]) => void;

/** A status without the API's error code comes from a proxy and says nothing about the entry. */
function isRefusal(error: unknown, statuses: readonly (number | null)[]): boolean {
  return error instanceof ApiError && error.code !== null && statuses.includes(error.status);
}

async function sendAttempts(entries: AttemptEntry[], token: string): Promise<OutboxEntry[]> {
  try {
    const attempts = entries.map(({ id, attempt }) => ({ id, ...attempt }));
    const { data: results } = await uploadAttempts({ body: { attempts }, auth: token });
    const settledIds = new Set(results.map((result) => result.id));
    return entries.filter((entry) => settledIds.has(entry.id));
  } catch (error) {
    if (!isRefusal(error, [INVALID_REQUEST_STATUS])) {
      throw error;
    }
    // One invalid attempt fails its whole batch, so bisect until only that attempt is refused.
    return entries.length === 1
      ? entries
      : sendAttempts(entries.slice(0, Math.ceil(entries.length / 2)), token);
  }
}

async function sendReviewChange(entry: ReviewEntry, token: string): Promise<OutboxEntry[]> {
  const request = { path: { questionId: entry.questionId }, auth: token };
  try {
    await (entry.reason
      ? addReviewItem({ ...request, body: { reason: entry.reason } })
      : removeReviewItem(request));
  } catch (error) {
    if (!isRefusal(error, FINAL_REVIEW_STATUSES)) {
      throw error;
    }
  }
  return [entry];
}

async function sendEntries({ token, user }: Session, onSettled: SettledListener): Promise<void> {
  while (getSession()?.token === token) {
    const entries = getEntries(user.id);
    const [firstEntry] = entries;
    if (!firstEntry) {
      return;
    }
    const settledEntries =
      firstEntry.type === 'review'
        ? await sendReviewChange(firstEntry, token)
        : await sendAttempts(takeLeadingAttempts(entries, MAX_BATCH_SIZE), token);
    if (settledEntries.length === 0) {
      throw new Error(`The response has no result for outbox entry ${firstEntry.id}.`);
    }
    onSettled(settledEntries);
    removeEntries(
      user.id,
      settledEntries.map((entry) => entry.id),
    );
  }
}

let previousFlush: Promise<unknown> = Promise.resolve();

/**
 * Sends the session's entries in order, after any flush that is still running.
 * Rejects at the first entry without a final answer, which stays in the outbox.
 */
export function flushOutbox(session: Session, onSettled: SettledListener): Promise<void> {
  const flush = previousFlush.then(() => sendEntries(session, onSettled));
  previousFlush = Promise.allSettled([flush]);
  return flush;
}
