import { create } from 'zustand';

import type { Home } from '@/models';

interface SessionState {
  /** `expired` is signed out because the server refused the token. */
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
  token?: string;
  /** The address of the expired session, which Sign in fills in. */
  expiredEmail?: string;
  /** True from sign-in, or from leaving a home, until the user picks a home. */
  isChoosingHome: boolean;
  /** Kept so that the user can be told if this home is deleted or they are removed from it. */
  lastOpenedHome?: Pick<Home, 'id' | 'name'>;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  isChoosingHome: false,
}));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.status === 'signedIn');
}
