import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { CalendarDay } from '@/domain/studyCalendar';
import { formatDate, joinLabelParts } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import type { ColorToken } from '@/lib/themeTokens';

function getAppearance({ isToday, isStudied }: CalendarDay): {
  fill: ColorToken;
  text: ColorToken;
} {
  if (!isStudied) return { fill: 'transparent', text: isToday ? 'textPrimary' : 'textSecondary' };
  return isToday ? { fill: 'accent', text: 'onAccent' } : { fill: 'primary', text: 'onPrimary' };
}

/** One row of the calendar, with a band behind the days of the current streak. */
export function CalendarWeek({ days }: { days: CalendarDay[] }): ReactElement {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row`}>
      {days.map((day, index) => (
        <View
          key={index}
          // Android loses the radii of a flattened view that gains a background.
          collapsable={false}
          style={tw.style('h-8.5 flex-1 items-center justify-center', {
            'bg-primarySubtle': day.isInStreak,
            'rounded-l-full': !days[index - 1]?.isInStreak,
            'rounded-r-full': !days[index + 1]?.isInStreak,
          })}
        >
          {day.isInMonth && <DayMarker day={day} />}
        </View>
      ))}
    </View>
  );
}

function DayMarker({ day }: { day: CalendarDay }): ReactElement {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const { fill, text } = getAppearance(day);
  const labelParts = [
    formatDate(day.date, 'monthDay', locale),
    day.isToday && t('progress.calendar.today'),
    day.isStudied && t('progress.calendar.studied'),
  ];
  return (
    <View
      accessible
      role="img"
      aria-label={joinLabelParts(labelParts)}
      style={tw.style(`h-7 w-7 items-center justify-center rounded-full bg-${fill}`, {
        'border-2 border-textPrimary': day.isToday,
      })}
    >
      <AppText
        variant="note"
        weight={day.isStudied || day.isToday ? 'bold' : 'regular'}
        color={text}
        isNumeric
        maxFontSizeMultiplier={1.2}
      >
        {formatDate(day.date, 'day', locale)}
      </AppText>
    </View>
  );
}
