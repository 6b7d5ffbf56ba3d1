import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentRing, spacing, Text, useStackedLayout } from '@/design-system';

interface RingHeaderProps {
  segmentColors: readonly string[];
  title: string;
  message: string;
  /** The picture inside the ring. */
  children: ReactNode;
}

const RING_SIZE = 148;
const COMPACT_RING_SIZE = 120;

/** The progress of a task with several parts, one arc each. */
export function RingHeader({ segmentColors, title, message, children }: RingHeaderProps) {
  const size = useStackedLayout() ? COMPACT_RING_SIZE : RING_SIZE;

  return (
    <View style={styles.header}>
      <SegmentRing segmentColors={segmentColors} size={size}>
        {children}
      </SegmentRing>
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text align="center">{message}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.md },
  title: { marginTop: spacing.lg },
});
