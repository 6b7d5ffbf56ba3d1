import { StyleSheet, View } from 'react-native';

import { spacing, Text, tones } from '@/design-system';

import { LargeValue } from './large-value';
import { LevelScale } from './level-scale';
import { isClimateMeasure, type MeasureView } from './measure-view-model';

/** The current value of one measure under `title`, with its band or today's range. */
export function MeasureReadout({ title, view }: { title: string; view: MeasureView }) {
  const { measure, value, valueText, unitText, isMuted, rating, caption } = view;

  return (
    <View style={styles.readout}>
      <View style={styles.header}>
        <Text variant="caption">{title}</Text>
        {rating && (
          <Text variant="caption" color={tones[rating.tone].accent}>
            {rating.label}
          </Text>
        )}
      </View>
      <LargeValue valueText={valueText} unitText={unitText} isMuted={isMuted} />
      {rating && !isClimateMeasure(measure) && (
        <LevelScale scale={measure} value={value} isMuted={rating.tone === 'neutral'} />
      )}
      {caption !== undefined && <Text variant="caption">{caption}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { gap: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
  },
});
