import { AccessibilityInfo } from 'react-native';
import { useToast } from 'react-native-toast-notifications';

import type { ToastKind } from '@/design-system';

import { getErrorMessage } from '../api/error-message';
import { useServices } from '../services';

/** Reports the outcome of an action with a toast, a haptic and a screen reader announcement. */
export function useFeedback() {
  const toast = useToast();
  const { phone } = useServices();

  function showToast(kind: ToastKind, message: string) {
    toast.hideAll();
    toast.show(message, { type: kind });
    AccessibilityInfo.announceForAccessibility(message);
    if (kind !== 'info') phone.playHaptic(kind);
  }

  return {
    showToast,
    showError: (error: unknown) => showToast('error', getErrorMessage(error)),
  };
}
