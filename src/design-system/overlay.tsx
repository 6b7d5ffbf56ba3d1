import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from './tokens';

interface ScrimProps {
  onClose: () => void;
  placement: 'center' | 'bottom';
  children: ReactNode;
}

function Scrim({ onClose, placement, children }: ScrimProps) {
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View
      onAccessibilityEscape={onClose}
      style={[
        styles.scrim,
        { paddingTop: top + spacing.xl },
        placement === 'center' && [styles.centered, { paddingBottom: bottom + spacing.xl }],
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

interface OverlayProps extends ScrimProps {
  isOpen: boolean;
  label: string;
}

/** The modal layer under dialogs and sheets. iOS presents one at a time. */
export function Overlay({ isOpen, label, ...scrimProps }: OverlayProps) {
  const isMotionReduced = useReducedMotion();
  // A modal covers every screen, so it must hide when a more urgent screen opens over its own.
  const isScreenFocused = useIsFocused();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isOpen && isScreenFocused}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onShow={() => Keyboard.dismiss()}
      onRequestClose={scrimProps.onClose}
    >
      {/* A modal has insets of its own: it reaches the home bar, which a tab's screen does not. */}
      <SafeAreaProvider>
        <Scrim {...scrimProps} />
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
