import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Easing, useReducedMotion } from 'react-native-reanimated';

import type { Stopwatch } from '@/components/quiz/useStopwatch';
import { AppText } from '@/components/ui/AppText';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { useTranslation } from '@/lib/i18n';

const TICK_MS = 1000;
const TICK_TIMING = { duration: TICK_MS, easing: Easing.linear };
const WARNING_SECONDS = 3;

interface CountdownRingProps {
  limitMs: number;
  stopwatch: Stopwatch;
  onTimeout: () => void;
}

/** Owns the remaining time, so that a tick re-renders nothing but the ring. */
export function CountdownRing({
  limitMs,
  stopwatch: { isRunning, getElapsedMs },
  onTimeout,
}: CountdownRingProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const limitSeconds = limitMs / TICK_MS;
  const [remainingSeconds, setRemainingSeconds] = useState(limitSeconds);
  const reportTimeout = useEffectEvent(onTimeout);

  useEffect(() => {
    if (!isRunning) return;
    let timeoutId: ReturnType<typeof setTimeout>;

    // Timers fire late, so every tick reads the stopwatch and aims at the next whole second.
    function scheduleTick(): void {
      timeoutId = setTimeout(handleTick, Math.ceil(TICK_MS - (getElapsedMs() % TICK_MS)));
    }

    function handleTick(): void {
      const remainingMs = limitMs - getElapsedMs();
      if (remainingMs <= 0) return reportTimeout();
      setRemainingSeconds(Math.ceil(remainingMs / TICK_MS));
      scheduleTick();
    }

    scheduleTick();
    return () => clearTimeout(timeoutId);
  }, [getElapsedMs, isRunning, limitMs]);

  const isEnding = remainingSeconds <= WARNING_SECONDS;
  const arcSeconds = isRunning && !isMotionReduced ? remainingSeconds - 1 : remainingSeconds;
  return (
    <ProgressRing
      size={68}
      strokeWidth={7}
      initialFraction={1}
      fraction={arcSeconds / limitSeconds}
      timing={TICK_TIMING}
      color={isEnding ? 'danger' : 'primary'}
      trackColor="surfaceMuted"
      label={t('quiz.secondsLeft', { count: remainingSeconds })}
    >
      <AppText
        variant="title1"
        color={isEnding ? 'danger' : 'textPrimary'}
        isNumeric
        allowFontScaling={false}
      >
        {remainingSeconds}
      </AppText>
    </ProgressRing>
  );
}
