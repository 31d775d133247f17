import { useCallback, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

interface ScrollThreshold {
  isPastThreshold: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

/** Re-renders only when the offset crosses `threshold`, by default the height of a LargeTitle. */
export function useScrollThreshold(threshold = 44): ScrollThreshold {
  const [isPastThreshold, setIsPastThreshold] = useState(false);
  const onScroll = useCallback<ScrollThreshold['onScroll']>(
    (event) => setIsPastThreshold(event.nativeEvent.contentOffset.y > threshold),
    [threshold],
  );
  return { isPastThreshold, onScroll };
}
