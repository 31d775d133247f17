import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';

import { useTheme } from '@/lib/theme';

/** Colors the native root view, which shows behind screen transitions and the keyboard. */
export function useRootBackground(): void {
  const { background } = useTheme().colors;
  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);
}
