import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_TIMER_SECONDS, MIN_TIMER_SECONDS } from '@/domain/timerSetting';
import { useTranslation } from '@/lib/i18n';
import { useTheme } from '@/lib/theme';

interface TimerStepperProps {
  seconds: number;
  onChange: (seconds: number) => void;
}

export function TimerStepper({ seconds, onChange }: TimerStepperProps): ReactElement {
  const { tw } = useTheme();
  const { t } = useTranslation();
  const formatSeconds = (count: number): string => t('settings.study.seconds', { count });

  function changeSeconds(newSeconds: number): void {
    onChange(newSeconds);
    AccessibilityInfo.announceForAccessibility(formatSeconds(newSeconds));
  }

  return (
    <View
      role="group"
      aria-label={t('settings.study.perQuestion')}
      style={tw`flex-row items-center rounded-full bg-surfaceMuted`}
    >
      <IconButton
        icon="remove"
        variant="muted"
        haptic="selection"
        label={t('settings.study.decrease')}
        isDisabled={seconds <= MIN_TIMER_SECONDS}
        onPress={() => changeSeconds(seconds - 1)}
      />
      <AppText variant="headline" maxFontSizeMultiplier={1.4} style={tw`min-w-9 text-center`}>
        {formatSeconds(seconds)}
      </AppText>
      <IconButton
        icon="add"
        variant="muted"
        haptic="selection"
        label={t('settings.study.increase')}
        isDisabled={seconds >= MAX_TIMER_SECONDS}
        onPress={() => changeSeconds(seconds + 1)}
      />
    </View>
  );
}
