import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { radii, spacing, tones, type Tone } from './tokens';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <Text variant="captionStrong" color={tones[tone].accent} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radii.round },
});
