import { useWindowDimensions } from 'react-native';

import { useIsLargeText } from '@/components/ui/useIsLargeText';

const MIN_REGULAR_HEIGHT = 740;

/** True on a short phone or with large text, where a screen reduces its decoration. */
export function useIsCompactScreen(): boolean {
  const isLargeText = useIsLargeText();
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT || isLargeText;
}
