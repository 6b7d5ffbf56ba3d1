import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from './tokens';

interface OverlayProps {
  isOpen: boolean;
  onClose: () => void;
  label: string;
  placement: 'center' | 'bottom';
  children: ReactNode;
}

/** The modal layer under dialogs and sheets. iOS presents one at a time. */
export function Overlay({ isOpen, onClose, label, placement, children }: OverlayProps) {
  const { top, bottom } = useSafeAreaInsets();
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
      onRequestClose={onClose}
    >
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
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center', paddingHorizontal: spacing.lg },
});
