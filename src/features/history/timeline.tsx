import { StyleSheet, View } from 'react-native';

import { colors, IconDisc, sizes, spacing, Text, useStackedLayout } from '@/design-system';

import type { TimelineStep } from './timeline-view-model';

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const isStacked = useStackedLayout();

  return (
    <View>
      {steps.map(({ icon, tone, title, detail, time }, index) => (
        <View key={index} accessible style={styles.step}>
          <View style={styles.track}>
            <IconDisc icon={icon} tone={tone} />
            {index < steps.length - 1 && <View style={styles.connector} />}
          </View>
          <View style={[styles.content, !isStacked && styles.sideBySide]}>
            <View style={!isStacked && styles.text}>
              <Text variant="label">{title}</Text>
              {detail !== undefined && <Text variant="caption">{detail}</Text>}
            </View>
            <Text variant="caption" isTabular>
              {time}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  track: { alignItems: 'center' },
  connector: { flexGrow: 1, width: 2, minHeight: spacing.lg, backgroundColor: colors.barBorder },
  content: { flex: 1, minHeight: sizes.iconDisc, marginBottom: spacing.lg },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
