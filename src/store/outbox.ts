import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Attempt, Question } from '@/api/generated';
import type { OutboxEntry, ReviewReason } from '@/domain/outbox';

import { getSession } from './auth';

interface OutboxState {
  /** Each account's unsent writes, oldest first. */
  entriesByAccount: Record<string, OutboxEntry[]>;
}

export const useOutboxStore = create<OutboxState>()(
  persist(() => ({ entriesByAccount: {} }), {
    name: 'outbox',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

const NO_ENTRIES: OutboxEntry[] = [];

export function selectEntries(state: OutboxState, accountId: string | undefined): OutboxEntry[] {
  return (accountId && state.entriesByAccount[accountId]) || NO_ENTRIES;
}

export function getEntries(accountId: string): OutboxEntry[] {
  return selectEntries(useOutboxStore.getState(), accountId);
}

function setEntries(accountId: string, entries: OutboxEntry[]): void {
  const entriesByAccount = { ...useOutboxStore.getState().entriesByAccount, [accountId]: entries };
  if (entries.length === 0) {
    delete entriesByAccount[accountId];
  }
  useOutboxStore.setState({ entriesByAccount });
}

function appendEntry(entry: OutboxEntry): void {
  const accountId = getSession()?.user.id;
  if (accountId) {
    setEntries(accountId, [...getEntries(accountId), entry]);
  }
}

interface AttemptInput extends Pick<Attempt, 'chosenIndex' | 'msTaken' | 'mode' | 'isRetry'> {
  question: Pick<Question, 'id' | 'choices' | 'correctIndex'>;
}

/** Creates the attempt's id, so call it once per answer. */
export function enqueueAttempt({
  question,
  chosenIndex,
  msTaken,
  mode,
  isRetry,
}: AttemptInput): void {
  appendEntry({
    id: randomUUID(),
    type: 'attempt',
    isCorrect: chosenIndex === question.correctIndex,
    attempt: {
      questionId: question.id,
      chosenIndex,
      chosenText: chosenIndex === null ? null : question.choices[chosenIndex],
      msTaken: Math.round(msTaken),
      mode,
      isRetry,
      createdAt: new Date().toISOString(),
    },
  });
}

export function enqueueReviewAddition(questionId: string, reason: ReviewReason): void {
  appendEntry({ id: randomUUID(), type: 'review', questionId, reason });
}

export function enqueueReviewRemoval(questionId: string): void {
  appendEntry({ id: randomUUID(), type: 'review', questionId, reason: null });
}

export function removeEntries(accountId: string, entryIds: readonly string[]): void {
  const removedIds = new Set(entryIds);
  setEntries(
    accountId,
    getEntries(accountId).filter((entry) => !removedIds.has(entry.id)),
  );
}

export function clearOutbox(accountId: string): void {
  setEntries(accountId, []);
}
