import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, Icon, List, sizes, spacing, Text, useStackedLayout } from '@/design-system';

import type { MetricRow } from './report-view-model';

const columns = ['min', 'avg', 'max'] as const;
const changeIcons = { up: ArrowUpRight, down: ArrowDownRight, none: ArrowRight };

// Above this scale the three numbers no longer fit the width of a small phone.
const MAX_CELL_FONT_SCALE = 1.5;

function TableRow({ row, isStacked }: { row: MetricRow; isStacked: boolean }) {
  return (
    <View
      accessible
      role="group"
      aria-label={row.description}
      style={[styles.row, !isStacked && styles.inlineRow]}
    >
      <View style={isStacked ? styles.stackedName : styles.name}>
        <Text variant="label">{row.name}</Text>
        {row.change && (
          <View style={styles.change}>
            <Icon icon={changeIcons[row.change.direction]} size={14} color={colors.textCaption} />
            <Text variant="caption">{row.change.label}</Text>
          </View>
        )}
      </View>
      <View style={[styles.cells, !isStacked && styles.inlineCells]}>
        {columns.map((column) => (
          <Text
            key={column}
            variant={column === 'avg' ? 'action' : 'body'}
            align="right"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles[column]}
          >
            {row[column]}
          </Text>
        ))}
      </View>
    </View>
  );
}

/** The minimum, average and maximum of each metric, with the change from the week before. */
export function MetricTable({ rows }: { rows: MetricRow[] }) {
  const { t } = useTranslation();
  const isStacked = useStackedLayout();

  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.cells, !isStacked && styles.inlineCells]}>
        {columns.map((column) => (
          <Text
            key={column}
            variant="caption"
            align="right"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles[column]}
          >
            {t(`reports.columns.${column}`)}
          </Text>
        ))}
      </View>
      <List isInset={false}>
        {rows.map((row) => (
          <TableRow key={row.name} row={row} isStacked={isStacked} />
        ))}
      </List>
      {rows.some(({ change }) => change) && (
        <Text variant="caption">{t('reports.changeNote')}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.sm, marginTop: spacing.xs },
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.sm },
  inlineRow: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1 },
  stackedName: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  change: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  cells: { flexDirection: 'row', alignItems: 'center' },
  inlineCells: { width: '60%', marginLeft: 'auto' },
  min: { flex: 3 },
  avg: { flex: 6 },
  max: { flex: 4 },
});
