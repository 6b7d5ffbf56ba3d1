import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { radii, spacing } from './tokens';

/** A coloured dot with the words that it stands for. */
export function StatusLabel({ label, color }: { label: string; color: string }) {
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, flexShrink: 1 },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.round },
  label: { flexShrink: 1 },
});
