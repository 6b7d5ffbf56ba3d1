import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Overlay } from './overlay';
import { Text } from './text';
import { colors, radii, spacing } from './tokens';

interface DialogProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  message: string;
  /** The buttons, most important first. */
  children: ReactNode;
}

export function Dialog({ isOpen, onClose, title, message, children }: DialogProps) {
  return (
    <Overlay isOpen={isOpen} onClose={onClose} label={title} placement="center">
      <View style={styles.dialog}>
        <ScrollView bounces={false} tabIndex={0} contentContainerStyle={styles.content}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text>{message}</Text>
        </ScrollView>
        <View style={styles.actions}>{children}</View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '100%',
    maxWidth: 420,
    flexShrink: 1,
    alignSelf: 'center',
    borderWidth: 1,
    borderColor: colors.barBorder,
    borderRadius: radii.dialog,
    backgroundColor: colors.card,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.md },
  actions: { gap: spacing.sm, padding: spacing.xl, paddingTop: spacing.md },
});
