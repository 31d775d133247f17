import { addDays } from 'date-fns/addDays';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { useIsLargeText } from '@/components/ui/useIsLargeText';
import { formatDate } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';
import { TONES } from '@/lib/themeTokens';

const TRIAL_DAYS = 3;

const STEPS = [
  { name: 'start', icon: 'lock-open', tone: TONES.accent },
  { name: 'cancel', icon: 'calendar', tone: TONES.neutral },
  { name: 'charge', icon: 'card', tone: TONES.neutral },
] as const;

export function TrialTimeline({ price }: { price: string }): ReactElement {
  const { tw, colors } = useTheme();
  const { t, locale } = useTranslation();
  const [chargeDate] = useState(() => addDays(new Date(), TRIAL_DAYS));
  const isRow = !useIsLargeText();
  return (
    <View style={isRow ? tw`-mx-2 flex-row` : tw`gap-4`}>
      {isRow && (
        <LinearGradient
          colors={[colors.accent, colors.surfaceMuted]}
          start={{ x: 0.1, y: 0 }}
          end={{ x: 0.5, y: 0 }}
          style={tw`absolute left-1/6 right-1/6 top-3.5 h-1`}
        />
      )}
      {STEPS.map(({ name, icon, tone }) => (
        <View key={name} accessible style={tw.style('items-center gap-0.5', { 'flex-1': isRow })}>
          <View
            style={tw`mb-1 h-8 w-8 items-center justify-center rounded-full bg-${tone.background}`}
          >
            <Icon name={icon} size={16} color={tone.foreground} />
          </View>
          <AppText variant="label" style={tw`text-center`}>
            {name === 'charge'
              ? formatDate(chargeDate, 'monthDay', locale)
              : t(`paywall.timeline.${name}.title`)}
          </AppText>
          <AppText variant="caption" color="textSecondary" style={tw`text-center`}>
            {t(`paywall.timeline.${name}.message`, { price })}
          </AppText>
        </View>
      ))}
    </View>
  );
}
