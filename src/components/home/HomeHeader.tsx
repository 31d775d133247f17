import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Mark } from '@/components/mascots/Mark';
import { useTextSpace } from '@/components/study/useTextSpace';
import { AppText } from '@/components/ui/AppText';
import { getDayPeriod } from '@/domain/dates';
import { useNow } from '@/hooks/useNow';
import { formatDate } from '@/lib/format';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

export function HomeHeader({ trailing }: { trailing: ReactNode }): ReactElement {
  const { tw } = useTheme();
  const { t, locale } = useTranslation();
  const textSpace = useTextSpace();
  const now = useNow();
  return (
    <View style={tw`flex-row items-center gap-2.5 pb-1 pt-3`}>
      {textSpace !== 'minimal' && <Mark />}
      <View style={tw`flex-1`}>
        <AppText variant="caption" color="textSecondary">
          {formatDate(now, 'monthDayWeekday', locale)}
        </AppText>
        <AppText
          role="heading"
          variant={textSpace === 'regular' ? 'title2' : 'label'}
          weight="heavy"
        >
          {t(`home.greeting.${getDayPeriod(now)}`)}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}
