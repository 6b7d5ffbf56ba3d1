import { millisecondsInSecond } from 'date-fns/constants';
import { useState } from 'react';

import { useNow } from './use-now';

/** Counts `durationMs` down from the moment that the calling component mounted. */
export function useCountdown(durationMs: number) {
  const now = useNow(millisecondsInSecond);
  const [startedAt] = useState(now);
  const elapsedMs = Math.min(durationMs, now.getTime() - startedAt.getTime());

  return {
    remainingSeconds: Math.round((durationMs - elapsedMs) / millisecondsInSecond),
    elapsedFraction: elapsedMs / durationMs,
  };
}
