import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { useConnectivityTracking } from '@/application/connectivity/use-connectivity-tracking';
import { useIsInForeground } from '@/application/lifecycle/use-is-in-foreground';
import { useRefreshPresence } from '@/application/presence/use-refresh-presence';
import { usePushRegistration } from '@/application/push/use-push-registration';
import { useLiveUpdates } from '@/application/realtime/use-live-updates';
import { useServices } from '@/application/services';
import { restoreSession } from '@/application/session/session';
import { useSessionRenewal } from '@/application/session/use-session-renewal';
import { colors, ToastHost } from '@/design-system';
import { AlertRouter } from '@/features/alarm/alert-router';
import { usePurchaseSync } from '@/features/subscription/use-purchase-sync';
import { useSessionStore } from '@/store/session-store';

import { useStackOptions } from './use-stack-options';

const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

// One id for every Event, so that the stack never holds two Alarm Screens.
const getAlarmScreenId = () => 'alarm';

/** The work that runs on every screen while a user is signed in. */
function SignedInEffects() {
  useSessionRenewal();
  useLiveUpdates();
  usePushRegistration();
  useRefreshPresence();
  usePurchaseSync();
  return null;
}

export function RootLayout() {
  const services = useServices();
  const status = useSessionStore((state) => state.status);
  const stackOptions = useStackOptions();
  useConnectivityTracking();

  // iOS starts the app in the background for a geofence crossing, even while the keychain is locked.
  const isRestoring = status === 'restoring';
  const shouldRestore = useIsInForeground() && isRestoring;
  useEffect(() => {
    if (shouldRestore) void restoreSession(services).finally(hideSplashScreen);
  }, [shouldRestore, services]);

  if (isRestoring) return null;
  const isSignedIn = status === 'signedIn';

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="light" />
      <ToastHost>
        <AlertRouter>
          {/* Routes outside both groups, such as the Alarm Screen, open with or without a session. */}
          <Stack screenOptions={stackOptions}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(signed-in)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(signed-out)" />
            </Stack.Protected>
            <Stack.Screen
              name="alarm/[eventId]"
              dangerouslySingular={getAlarmScreenId}
              options={{ animation: 'none', gestureEnabled: false }}
            />
          </Stack>
        </AlertRouter>
        {isSignedIn && <SignedInEffects />}
      </ToastHost>
    </ThemeProvider>
  );
}
