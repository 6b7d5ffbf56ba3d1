import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStackedLayout } from './use-stacked-layout';

const HALF_GAP = 5;

/** Two equal columns, or one in a stacked layout. A child with `flexGrow: 1` fills its row. */
export function Grid({ children }: { children: ReactNode }) {
  const isStacked = useStackedLayout();
  const cells = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.grid}>
      {cells.map((cell) => (
        <View key={cell.key} style={[styles.cell, isStacked && styles.stackedCell]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { width: '50%', padding: HALF_GAP },
  stackedCell: { width: '100%' },
});
