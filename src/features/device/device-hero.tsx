import { StyleSheet, View } from 'react-native';

import type { Freshness } from '@/application/connectivity/use-freshness';
import { useNow } from '@/application/lifecycle/use-now';
import { useLatestReading } from '@/application/queries/device-queries';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { spacing, StatusLabel, Text, tones, useStackedLayout } from '@/design-system';
import type { Device } from '@/models';

import { CoLevel } from './co-level';
import { getHeadline, getLightTone, getStatusLine } from './headline-view-model';

interface HeroProps {
  device: Device;
  freshness: Freshness;
}

/** For a device whose only hazard is carbon monoxide, the live level is the verdict. */
export function CoHero({ device, freshness }: HeroProps) {
  const { label, tone } = getStatusLine(device, freshness, useNow());
  const reading = useLatestReading(device);
  const isStacked = useStackedLayout();

  return (
    <View style={styles.coHero}>
      <DeviceIllustration
        model={device.model}
        size={isStacked ? 72 : 108}
        tone={getLightTone(tone, reading)}
      />
      <View style={styles.level}>
        <StatusLabel label={label} color={tones[tone].accent} />
        <CoLevel device={device} isCurrent={freshness === 'current'} />
      </View>
    </View>
  );
}

export function VerdictHero({ device, freshness }: HeroProps) {
  const { label, tone } = getStatusLine(device, freshness, useNow());
  const reading = useLatestReading(device);
  const isStacked = useStackedLayout();

  return (
    <View style={styles.verdictHero}>
      <DeviceIllustration
        model={device.model}
        size={isStacked ? 88 : 128}
        tone={getLightTone(tone, reading)}
      />
      <Text role="heading" variant="title" align="center">
        {getHeadline(device, reading, freshness)}
      </Text>
      <StatusLabel label={label} color={tones[tone].accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  coHero: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  level: { flex: 1, gap: 2 },
  verdictHero: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.xs },
});
