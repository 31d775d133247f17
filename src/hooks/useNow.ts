import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** The time of the mount or of the app's latest return to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => focusManager.subscribe(() => setNow(new Date())), []);
  return now;
}
