import { router } from 'expo-router';

import { useSessionStore } from '@/store/session-store';

const startHrefs = {
  restoring: '/',
  signedIn: '/',
  signedOut: '/welcome',
  expired: '/sign-in',
} as const;

/** Goes back, or to the start screen if a link or a push opened this screen first. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace(startHrefs[useSessionStore.getState().status]);
}
