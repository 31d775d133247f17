import type { ReactElement } from 'react';

import { FONT_FAMILIES } from '@/lib/fonts';
import { useTheme } from '@/lib/theme';
import type { TimePickerProps } from '@/services/types';

export function BrowserTimePicker({
  value,
  onChange,
  accessibilityLabel,
}: TimePickerProps): ReactElement {
  const { colors, scheme } = useTheme();
  return (
    <input
      type="time"
      required
      aria-label={accessibilityLabel}
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        height: 44,
        padding: '0 14px',
        border: 0,
        borderRadius: 22,
        font: `16px ${FONT_FAMILIES.en.bold}`,
        color: colors.textPrimary,
        background: colors.surfaceMuted,
        colorScheme: scheme,
      }}
    />
  );
}
