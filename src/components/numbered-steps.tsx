import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, Text } from '@/design-system';

export function NumberedSteps({ steps }: { steps: readonly string[] }) {
  return (
    <View role="list" style={styles.steps}>
      {steps.map((step, index) => (
        <View key={step} role="listitem" accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="captionStrong" color={colors.text} maxFontSizeMultiplier={1.2}>
              {index + 1}
            </Text>
          </View>
          <Text style={styles.text}>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: spacing.md },
  step: { flexDirection: 'row', gap: spacing.md },
  number: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.selected,
  },
  text: { flex: 1 },
});
