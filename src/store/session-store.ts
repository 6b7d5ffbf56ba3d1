import { create } from 'zustand';

interface SessionState {
  /** `expired` is signed out because the server refused the token. */
  status: 'restoring' | 'signedIn' | 'signedOut' | 'expired';
  token?: string;
  /** True from sign-in until the user picks a home. */
  isChoosingHome: boolean;
}

export const useSessionStore = create<SessionState>(() => ({
  status: 'restoring',
  isChoosingHome: false,
}));

export function useIsSignedIn(): boolean {
  return useSessionStore((state) => state.status === 'signedIn');
}
