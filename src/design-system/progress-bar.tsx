import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, tones, type Tone } from './tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  label: string;
  tone?: Tone;
}

export function ProgressBar({ fraction, label, tone = 'info' }: ProgressBarProps) {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: tones[tone].accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: sizes.accentRule, borderRadius: radii.round, backgroundColor: colors.selected },
});
