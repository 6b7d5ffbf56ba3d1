import { createContext, use } from 'react';

import type { Home } from '@/models';

export const CurrentHomeContext = createContext<Home | undefined>(undefined);

/** The selected home. Only routes inside the `(home)` group can call it. */
export function useCurrentHome(): Home {
  const home = use(CurrentHomeContext);
  if (!home) throw new Error('useCurrentHome was called outside the (home) route group');
  return home;
}
