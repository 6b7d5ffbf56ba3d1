import { StyleSheet, View, type DimensionValue } from 'react-native';

import { List } from './list';
import { colors, radii, sizes, spacing } from './tokens';

/** A block in the shape of content that is loading. */
export function Skeleton({ height, width }: { height: number; width?: DimensionValue }) {
  return <View style={[styles.block, { height, width }]} />;
}

export function ListSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <List>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.block, styles.disc]} />
          <View style={styles.lines}>
            <Skeleton height={14} width="45%" />
            <Skeleton height={10} width="70%" />
          </View>
        </View>
      ))}
    </List>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radii.panel, backgroundColor: colors.raised },
  disc: { width: sizes.iconDisc, height: sizes.iconDisc, borderRadius: radii.round },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: sizes.listRow,
    paddingHorizontal: spacing.xs,
  },
  lines: { flex: 1, gap: spacing.sm },
});
