import type { ComponentType } from 'react';

import type { PermissionStatus } from './phone';

export interface QrScannerProps {
  isTorchOn: boolean;
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
  /** The preview could not start, for example on a phone without a rear camera. */
  onError: () => void;
}

export interface Camera {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The camera preview, which fills its parent. */
  QrScanner: ComponentType<QrScannerProps>;
}
