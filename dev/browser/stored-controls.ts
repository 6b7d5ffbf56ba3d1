import { focusManager } from '@tanstack/react-query';

import { storageKeys } from './storage-keys';
import { hideSystemBanner } from './system-banner';
import { setControls, useControls, type StandInControls } from '../stand-ins/controls';

declare global {
  interface Window {
    larumDev: {
      setControls: typeof setControls;
      hideSystemBanner: typeof hideSystemBanner;
      /** Defined while the scanner is on screen. */
      scanQrCode?: (text: string) => void;
    };
  }
}

/** Keeps the stand-in controls across reloads, and exposes them to Playwright. */
export function connectStoredControls(): void {
  setControls(
    JSON.parse(localStorage.getItem(storageKeys.controls) ?? '{}') as Partial<StandInControls>,
  );

  useControls.subscribe((controls) => {
    localStorage.setItem(storageKeys.controls, JSON.stringify(controls));
    // On a phone these settings change outside the app, which reads them again on its return.
    focusManager.onFocus();
  });

  window.larumDev = { setControls, hideSystemBanner };
}
