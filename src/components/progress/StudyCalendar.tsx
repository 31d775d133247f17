import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { Progress } from '@/api/generated';
import { CalendarWeek } from '@/components/progress/CalendarWeek';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { buildCalendarMonth } from '@/domain/studyCalendar';
import { formatDate } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function StudyCalendar({ progress }: { progress: Progress }): ReactElement {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const [monthOffset, setMonthOffset] = useState(0);
  const { firstDay, weeks, hasPrevious, hasNext } = buildCalendarMonth(progress, monthOffset);
  return (
    <View style={tw`mt-1 gap-1`}>
      <View style={tw`flex-row items-center`}>
        <IconButton
          variant="plain"
          icon="chevron-back"
          label={t('progress.calendar.previousMonth')}
          haptic="selection"
          isDisabled={!hasPrevious}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText role="heading" aria-live="polite" variant="label" style={tw`flex-1 text-center`}>
          {formatDate(firstDay, 'yearMonth', locale)}
        </AppText>
        <IconButton
          variant="plain"
          icon="chevron-forward"
          label={t('progress.calendar.nextMonth')}
          haptic="selection"
          isDisabled={!hasNext}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden style={tw`-mt-1 flex-row`}>
        {weeks[0]?.map(({ date }, index) => (
          <AppText
            key={index}
            variant="caption"
            weight="bold"
            color="textSecondary"
            maxFontSizeMultiplier={1.2}
            style={tw`flex-1 text-center`}
          >
            {formatDate(date, 'weekday', locale)}
          </AppText>
        ))}
      </View>
      {weeks.map((days, index) => (
        <CalendarWeek key={index} days={days} />
      ))}
    </View>
  );
}
