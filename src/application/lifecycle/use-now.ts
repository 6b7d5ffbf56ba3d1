import { useEffect, useState } from 'react';

import { useIsInForeground } from './use-is-in-foreground';

const DEFAULT_INTERVAL_MS = 15_000;

/** The current time, updated every `intervalMs` and on a return to the foreground. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const [now, setNow] = useState(() => new Date());
  const isInForeground = useIsInForeground();

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => {
      clearInterval(timer);
      setNow(new Date());
    };
  }, [intervalMs, isInForeground]);

  return now;
}
