import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, pressedStyle, radii, spacing } from './tokens';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Replaces the card's text for screen readers. */
  label?: string;
  /** For a card whose child is one `ListRow`, which has its own padding. */
  holdsRow?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, label, holdsRow, style }: CardProps) {
  const cardStyle = [styles.card, holdsRow && styles.rowCard, style];

  if (!onPress) return <View style={cardStyle}>{children}</View>;

  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [cardStyle, pressed && pressedStyle]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.panel,
    backgroundColor: colors.card,
  },
  rowCard: { paddingHorizontal: spacing.sm, paddingVertical: 1 },
});
