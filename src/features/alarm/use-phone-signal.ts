import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { Alarm } from '@/application/alarm/alarm';
import { useIsInForeground } from '@/application/lifecycle/use-is-in-foreground';
import { useServices } from '@/application/services';
import { isHazard } from '@/models/hazard';

/** Keeps the screen on while `alarm` is an open hazard, and sounds the phone if `shouldSound`. */
export function usePhoneSignal(alarm: Alarm | undefined, shouldSound: boolean): void {
  const { alarmSignal } = useServices();
  const isFocused = useIsFocused();
  const isVisible = useIsInForeground() && isFocused;
  const hazard =
    isVisible && alarm && !alarm.endedAt && isHazard(alarm.type) ? alarm.type : undefined;

  useEffect(() => {
    if (hazard) return alarmSignal.keepScreenAwake();
  }, [alarmSignal, hazard]);

  useEffect(() => {
    if (hazard && shouldSound) return alarmSignal.startSignal(hazard);
  }, [alarmSignal, hazard, shouldSound]);
}
