import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services';
import type { ReceivedPush } from '../services/push-notifications';

export function usePushListener(listener: (push: ReceivedPush) => void): void {
  const { pushNotifications } = useServices();
  const handlePush = useEffectEvent(listener);

  useEffect(
    () => pushNotifications.subscribeToPushes((push) => handlePush(push)),
    [pushNotifications],
  );
}
