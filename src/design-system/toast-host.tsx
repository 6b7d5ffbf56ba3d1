import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';

import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { colors, durations, radii, sizes, spacing, tones, type Tone } from './tokens';

const TOAST_DURATION_MS = 4_000;
// A one-line bar above the header, as when the phone is offline, moves the header down.
const NOTICE_BAR_HEIGHT = 40;

function createToastRenderer(icon: IconComponent, tone: Tone) {
  return function renderToast({ message }: { message: ReactNode }) {
    return (
      <View role="alert" style={styles.toast}>
        <Icon icon={icon} color={tones[tone].accent} />
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      </View>
    );
  };
}

const toastRenderers = {
  success: createToastRenderer(CircleCheck, 'good'),
  error: createToastRenderer(CircleAlert, 'danger'),
  info: createToastRenderer(Info, 'info'),
};

export type ToastKind = keyof typeof toastRenderers;

export function ToastHost({ children }: { children: ReactNode }) {
  const { top } = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  return (
    <ToastProvider
      placement="top"
      // A toast sits under the header, so that it does not cover the back button.
      offsetTop={top + NOTICE_BAR_HEIGHT + sizes.button}
      duration={TOAST_DURATION_MS}
      animationDuration={isMotionReduced ? 0 : durations.standard}
      renderType={toastRenderers}
    >
      {children}
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    maxWidth: sizes.contentMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    borderRadius: radii.dialog,
    backgroundColor: colors.raised,
  },
  message: { flex: 1 },
});
