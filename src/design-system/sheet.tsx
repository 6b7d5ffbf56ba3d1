import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './icon-button';
import { Overlay } from './overlay';
import { Text } from './text';
import { colors, contentColumnStyle, radii, spacing } from './tokens';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  closeLabel: string;
  children: ReactNode;
}

/** Separate from `Sheet`, so that it reads the insets of the modal and not those of the screen. */
function SheetBody({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();

  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
    >
      {children}
    </ScrollView>
  );
}

export function Sheet({ isOpen, onClose, title, closeLabel, children }: SheetProps) {
  return (
    <Overlay isOpen={isOpen} onClose={onClose} label={title} placement="bottom">
      <View style={styles.sheet}>
        <View style={styles.header}>
          <Text role="heading" variant="heading" style={styles.title}>
            {title}
          </Text>
          <IconButton icon={X} label={closeLabel} onPress={onClose} />
        </View>
        <SheetBody>{children}</SheetBody>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: {
    ...contentColumnStyle,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
