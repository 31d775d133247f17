import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import type { TimePickerProps } from '@/services/types';

/** The picker needs a date. This one has no daylight saving transition, so every time exists. */
const REFERENCE_DATE = '2001-01-15';

export function NativeTimePicker({
  value,
  onChange,
  accessibilityLabel,
}: TimePickerProps): ReactElement {
  const { tw, colors, scheme } = useTheme();
  const { locale } = useTranslation();
  const pickerProps = {
    mode: 'time',
    value: parseISO(`${REFERENCE_DATE}T${value}`),
    onValueChange: (_event: unknown, date: Date) => onChange(lightFormat(date, 'HH:mm')),
  } as const;

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        locale={locale}
        themeVariant={scheme}
        accentColor={colors.primary}
        accessibilityLabel={accessibilityLabel}
      />
    );
  }
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-valuetext={value}
      onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      style={tw`justify-center rounded-full bg-surfaceMuted px-4`}
    >
      <AppText variant="headline" isNumeric>
        {value}
      </AppText>
    </Touchable>
  );
}
