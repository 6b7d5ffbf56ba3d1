import { Stack } from 'expo-router';

import { useSessionStore } from '@/store/session-store';

import { useStackOptions } from './use-stack-options';

/** Starts on Welcome, or on Sign in after the server refused the session. */
export function SignedOutLayout() {
  const isExpired = useSessionStore((state) => state.status === 'expired');

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={!isExpired}>
        <Stack.Screen name="welcome" />
      </Stack.Protected>
      <Stack.Screen name="sign-in" />
    </Stack>
  );
}
