import { useIsCompactScreen } from '@/components/ui/useIsCompactScreen';

/** The side of a full-screen state's illustration, which leaves room for the state's button. */
export function useIllustrationSize(): number {
  return useIsCompactScreen() ? 140 : 220;
}
