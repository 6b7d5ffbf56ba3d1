import { StyleSheet, View } from 'react-native';

import { colors, spacing, Text } from '@/design-system';

interface LargeValueProps {
  valueText: string;
  unitText?: string;
  isMuted?: boolean;
}

/** A number with its unit on the same baseline. */
export function LargeValue({ valueText, unitText, isMuted }: LargeValueProps) {
  return (
    <View style={styles.row}>
      <Text variant="title" isTabular color={isMuted ? colors.textDisabled : colors.text}>
        {valueText}
      </Text>
      {unitText !== undefined && <Text variant="caption">{unitText}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.xs },
});
