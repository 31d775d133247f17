import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

interface OverflowDetection {
  /** Stays true once the content has been taller than the scroll view. */
  hasOverflowed: boolean;
  scrollViewProps: Required<Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>>;
}

export function useOverflowDetection(): OverflowDetection {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [maxContentHeight, setMaxContentHeight] = useState(0);
  return {
    // Layout rounds the two heights to pixels separately.
    hasOverflowed: maxContentHeight > viewportHeight + 1,
    scrollViewProps: {
      onLayout: (event) => setViewportHeight(event.nativeEvent.layout.height),
      onContentSizeChange: (_width, height) =>
        setMaxContentHeight((previousHeight) => Math.max(previousHeight, height)),
    },
  };
}
