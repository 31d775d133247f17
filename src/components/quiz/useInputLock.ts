import { useEffect, useState } from 'react';

/**
 * True for `durationMs` after mount. Each phase of a run puts its controls where the previous
 * phase had its own, so the second tap of a double tap would otherwise press them.
 */
export function useInputLock(durationMs = 400): boolean {
  const [isLocked, setIsLocked] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsLocked(false), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);
  return isLocked;
}
