import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/**
 * Calls `exitScreen` once `isFinished` is true and the screen is on top, so that a task that ends
 * in the background never closes an alarm that opened over it.
 */
export function useScreenExit(isFinished: boolean, exitScreen: () => void): void {
  const shouldExit = useIsFocused() && isFinished;
  const onExit = useEffectEvent(exitScreen);

  useEffect(() => {
    if (shouldExit) onExit();
  }, [shouldExit]);
}
