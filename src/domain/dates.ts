const JST_OFFSET_MS = 9 * 60 * 60 * 1000;

type DayPeriod = 'morning' | 'afternoon' | 'evening';

/** Uses the phone's time zone. */
export function getDayPeriod(now: Date): DayPeriod {
  const hour = now.getHours();
  if (hour >= 4 && hour < 11) return 'morning';
  return hour >= 11 && hour < 18 ? 'afternoon' : 'evening';
}

/** The daily question changes at midnight JST, whatever the phone's time zone. */
export function isCarriedOver(publishDate: string, now: Date): boolean {
  const jstDate = new Date(now.getTime() + JST_OFFSET_MS).toISOString().slice(0, 10);
  return publishDate < jstDate;
}

/** Returns the YYYY-MM part of an ISO date. */
export function getIsoMonth(isoDate: string): string {
  return isoDate.slice(0, 7);
}
