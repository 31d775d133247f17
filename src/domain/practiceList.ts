import type { PracticeEntry } from '@/api/generated';
import { getIsoMonth } from '@/domain/dates';

export type PracticeListRow =
  | { type: 'month'; key: string; month: string; entryCount: number }
  | { type: 'entry'; key: string; entry: PracticeEntry; isFirst: boolean; isLast: boolean };

/** Groups the past `entries` by month, in their given order. Today's entry has its own card. */
export function buildPracticeRows(entries: readonly PracticeEntry[]): PracticeListRow[] {
  const pastEntries = entries.filter(({ isToday }) => !isToday);
  const months = new Set(pastEntries.map(({ date }) => getIsoMonth(date)));
  return [...months].flatMap((month) => {
    const monthEntries = pastEntries.filter(({ date }) => date.startsWith(month));
    const entryRows = monthEntries.map<PracticeListRow>((entry, index) => ({
      type: 'entry',
      key: entry.date,
      entry,
      isFirst: index === 0,
      isLast: index === monthEntries.length - 1,
    }));
    return [{ type: 'month', key: month, month, entryCount: monthEntries.length }, ...entryRows];
  });
}
