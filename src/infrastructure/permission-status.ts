import type { PermissionResponse } from 'expo';

import type { PermissionStatus } from '@/application/services/phone';

export function convertPermission({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
