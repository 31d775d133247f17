import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useIsSheetOpen } from '@/components/ui/SheetProvider';

export interface Stopwatch {
  isRunning: boolean;
  getElapsedMs: () => number;
}

function isInBackground(appState: AppStateStatus): boolean {
  return appState === 'background' || appState === 'inactive';
}

/**
 * Measures the time since mount on the monotonic clock. It stops while the app is in the
 * background and while a sheet or another screen covers this one.
 */
export function useStopwatch(): Stopwatch {
  const isSheetOpen = useIsSheetOpen();
  const isFocused = useIsFocused();
  const [appState, setAppState] = useState(() => AppState.currentState);
  const isRunning = !isSheetOpen && isFocused && !isInBackground(appState);
  const accumulatedMs = useRef(0);
  const resumedAt = useRef<number | null>(null);

  const getElapsedMs = useCallback(() => {
    const runningMs = resumedAt.current === null ? 0 : performance.now() - resumedAt.current;
    return accumulatedMs.current + runningMs;
  }, []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    accumulatedMs.current = getElapsedMs();
    resumedAt.current = isRunning ? performance.now() : null;
  }, [getElapsedMs, isRunning]);

  return { isRunning, getElapsedMs };
}
