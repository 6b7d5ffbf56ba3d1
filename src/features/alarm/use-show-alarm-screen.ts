import { router, useNavigationContainerRef } from 'expo-router';
import { useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';

function isAlarmRoute(route: { name: string } | undefined): boolean {
  return route?.name === 'alarm/[eventId]';
}

/**
 * Returns the function that navigates to the Alarm Screen. The router runs its actions in batches,
 * so a redirect or a back action in the same batch can remove the screen before it has rendered.
 * The navigation is then repeated.
 */
export function useShowAlarmScreen(): (eventId: string) => void {
  const navigationRef = useNavigationContainerRef();
  const pendingEventId = useRef<string>(undefined);

  useEffect(
    () =>
      navigationRef.addListener('state', () => {
        if (isAlarmRoute(navigationRef.getCurrentRoute())) {
          pendingEventId.current = undefined;
        } else if (pendingEventId.current) {
          router.navigate(`/alarm/${pendingEventId.current}`);
        }
      }),
    [navigationRef],
  );

  return function showAlarmScreen(eventId) {
    pendingEventId.current = eventId;
    // An open keyboard would cover Call emergency.
    Keyboard.dismiss();
    router.navigate(`/alarm/${eventId}`);
  };
}
