import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';

import type { Chapter } from '@/api/generated';
import type { Locale, Translator } from '@/lib/i18n';

const DATE_FNS_LOCALES = { ja, en: enUS };

const DATE_PATTERNS = {
  day: { ja: 'd', en: 'd' },
  weekday: { ja: 'EEE', en: 'EEE' },
  monthDay: { ja: 'M月d日', en: 'MMM d' },
  monthDayWeekday: { ja: 'M月d日（EEE）', en: 'EEE, MMM d' },
  yearMonth: { ja: 'y年M月', en: 'MMMM y' },
  yearMonthDay: { ja: 'y年M月d日', en: 'MMM d, y' },
} satisfies Record<string, Record<Locale, string>>;

/** An ISO `date` without a time is a calendar date and prints the same in every time zone. */
export function formatDate(
  date: Date | string,
  pattern: keyof typeof DATE_PATTERNS,
  locale: Locale,
): string {
  return format(typeof date === 'string' ? parseISO(date) : date, DATE_PATTERNS[pattern][locale], {
    locale: DATE_FNS_LOCALES[locale],
  });
}

export function formatNumber(value: number, locale: Locale): string {
  return value.toLocaleString(locale);
}

export function formatSeconds(durationMs: number): string {
  return (durationMs / 1000).toFixed(1);
}

/** Formats a duration as m:ss. */
export function formatMinutesAndSeconds(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Builds a screen reader's label from the parts that apply. */
export function joinLabelParts(parts: readonly (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

export function getLocalizedTitle(
  { title, titleEn }: { title: string; titleEn: string },
  locale: Locale,
): string {
  return locale === 'ja' ? title : titleEn;
}

/** The title with its number, such as "Chapter 1: Tense and aspect". */
export function formatChapterTitle(chapter: Chapter, { t, locale }: Translator): string {
  return t('common.chapterTitle', {
    order: chapter.order,
    title: getLocalizedTitle(chapter, locale),
  });
}
