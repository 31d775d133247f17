import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/lib/theme';

interface StatisticProps {
  value: string | number;
  unit?: string;
  label: string;
}

export function Statistic({ value, unit = '', label }: StatisticProps): ReactElement {
  const { tw } = useTheme();
  return (
    <View
      accessible
      role="group"
      aria-label={`${label} ${value} ${unit}`.trim()}
      style={tw`min-w-[30%] items-center gap-0.5`}
    >
      <View style={tw`flex-row flex-wrap items-baseline justify-center gap-x-0.5`}>
        <AppText variant="title1" isNumeric style={tw`text-[24px] leading-[30px]`}>
          {value}
        </AppText>
        <AppText variant="label" color="textSecondary">
          {unit}
        </AppText>
      </View>
      <AppText variant="caption" weight="bold" color="textSecondary" style={tw`text-center`}>
        {label}
      </AppText>
    </View>
  );
}
