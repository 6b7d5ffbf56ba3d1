import type { RefetchOptions } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useLatestReading } from '@/application/queries/device-queries';
import type { Device } from '@/models';

/** Refetches data that is derived from readings, so that it never contradicts the live values. */
export function useRefetchOnReading(
  device: Device,
  refetch: (options: RefetchOptions) => Promise<unknown>,
): void {
  const readingTime = useLatestReading(device)?.at;

  useEffect(() => {
    void refetch({ cancelRefetch: false });
  }, [readingTime, refetch]);
}
