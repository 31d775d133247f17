import { useWindowDimensions } from 'react-native';

type TextSpace = 'regular' | 'narrow' | 'minimal';

/** How much text fits across the screen, given its width and the system's text size. */
export function useTextSpace(): TextSpace {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (scaledWidth >= 360) return 'regular';
  return scaledWidth >= 260 ? 'narrow' : 'minimal';
}
