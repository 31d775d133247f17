import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 740;

/** True on a short phone, where a screen reduces its decoration to keep its main action in view. */
export function useIsCompactScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
