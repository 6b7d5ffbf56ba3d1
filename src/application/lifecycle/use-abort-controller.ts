import { useEffect, useRef } from 'react';

/** Controls one task at a time. Starting another task, or unmounting, aborts the previous one. */
export function useAbortController() {
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  return {
    createSignal: (): AbortSignal => {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      return controllerRef.current.signal;
    },
    abortTask: () => controllerRef.current?.abort(),
  };
}
