import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfWeek } from 'date-fns/endOfWeek';
import { formatISO } from 'date-fns/formatISO';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';

import type { Progress } from '@/api/generated';

const WEEK_OPTIONS = { weekStartsOn: 1 } as const;

export interface CalendarDay {
  date: Date;
  /** False for the days of the adjacent months that fill the first and the last week. */
  isInMonth: boolean;
  isToday: boolean;
  isStudied: boolean;
  isInStreak: boolean;
}

interface CalendarMonth {
  firstDay: Date;
  weeks: CalendarDay[][];
  /** The calendar runs from the month of the first study day to the current month. */
  hasPrevious: boolean;
  hasNext: boolean;
}

/** `monthOffset` is 0 for the current month and negative for an earlier one. */
export function buildCalendarMonth(
  { today, studyDays, currentStreak }: Progress,
  monthOffset: number,
): CalendarMonth {
  const firstDay = addMonths(startOfMonth(parseISO(today)), monthOffset);
  const studiedDates = new Set(studyDays);
  const streakDates = new Set(studyDays.slice(studyDays.length - currentStreak));

  function describeDay(date: Date): CalendarDay {
    const isoDate = formatISO(date, { representation: 'date' });
    const isInMonth = isSameMonth(date, firstDay);
    return {
      date,
      isInMonth,
      isToday: isoDate === today,
      isStudied: studiedDates.has(isoDate),
      isInStreak: isInMonth && streakDates.has(isoDate),
    };
  }

  const weeks = eachWeekOfInterval(
    { start: firstDay, end: endOfMonth(firstDay) },
    WEEK_OPTIONS,
  ).map((start) =>
    eachDayOfInterval({ start, end: endOfWeek(start, WEEK_OPTIONS) }).map(describeDay),
  );
  return {
    firstDay,
    weeks,
    hasPrevious: differenceInCalendarMonths(firstDay, parseISO(studyDays[0] ?? today)) > 0,
    hasNext: monthOffset < 0,
  };
}

/** A streak that ended yesterday is still current, and is "atRisk" until today's first answer. */
export function getStreakStatus({
  today,
  studyDays,
  currentStreak,
  longestStreak,
}: Progress): 'atRisk' | 'record' | 'best' {
  if (currentStreak > 0 && !studyDays.includes(today)) return 'atRisk';
  return currentStreak > 0 && currentStreak === longestStreak ? 'record' : 'best';
}
