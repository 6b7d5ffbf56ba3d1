import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, Text, useStackedLayout } from '@/design-system';

import type { Guidance } from './alarm-view-model';

function Step({ number, text }: { number: number; text: string }) {
  const isStacked = useStackedLayout();

  return (
    <View accessible role="listitem" style={[styles.step, isStacked && styles.narrowStep]}>
      <View style={styles.stepNumber}>
        <Text variant="captionStrong" color={colors.onColor} maxFontSizeMultiplier={1.2}>
          {number}
        </Text>
      </View>
      <Text variant={isStacked ? 'label' : 'action'} style={styles.stepText}>
        {text}
      </Text>
    </View>
  );
}

export function GuidancePanel({ guidance }: { guidance: Guidance }) {
  const { t } = useTranslation();

  switch (guidance.kind) {
    case 'steps':
      return (
        <View role="list" style={[styles.panel, styles.steps]}>
          {guidance.steps.map((text, index) => (
            <Step key={text} number={index + 1} text={text} />
          ))}
        </View>
      );
    case 'countdown':
      return (
        <View accessible role="timer" style={styles.panel}>
          <Text variant="caption" color={colors.onColor} align="center">
            {t('alarm.silenced.countdown')}
          </Text>
          <Text variant="display" align="center" isTabular style={styles.remainingTime}>
            {guidance.remainingTime}
          </Text>
          <Text variant="caption" color={colors.onColor} align="center">
            {guidance.author}
          </Text>
        </View>
      );
    case 'advice':
      return (
        <View accessible style={styles.panel}>
          <Text variant="action">{guidance.headline}</Text>
          <Text color={colors.onColorMuted}>{guidance.advice}</Text>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.panel,
    backgroundColor: colors.onColorWell,
  },
  steps: { gap: spacing.md },
  step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  narrowStep: { gap: spacing.sm, marginHorizontal: -spacing.xs },
  stepNumber: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.onColorFaint,
  },
  stepText: { flex: 1 },
  remainingTime: { fontSize: 56, lineHeight: 62 },
});
