import { useEffect } from 'react';

import { useServices } from '../services';

/** Stops the phone from locking, which would suspend the app, while the component is mounted. */
export function useKeepAwake(): void {
  const { alarmSignal } = useServices();
  useEffect(() => alarmSignal.keepScreenAwake(), [alarmSignal]);
}
