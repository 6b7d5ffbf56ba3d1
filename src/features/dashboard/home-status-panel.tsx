import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/application/lifecycle/use-now';
import { getDeviceStatus } from '@/components/device/device-status';
import {
  Button,
  colors,
  getPanelAccent,
  Icon,
  SegmentRing,
  spacing,
  StatusPanel,
  Text,
  tones,
  useStackedLayout,
  type Tone,
} from '@/design-system';
import type { Device } from '@/models';

import { getHomeSummary, type HomeSummaryInput } from './home-summary-view-model';

const ALARM_TICK_MS = 1_000;

function getArcColors(devices: Device[], panelTone: Tone, isCurrent: boolean): string[] {
  const activeDevices = devices.filter(({ level }) => level !== 'inactive');
  if (activeDevices.length === 0) return [colors.onColorFaint];

  return activeDevices.map((device) => {
    if (panelTone !== 'danger') return tones[getDeviceStatus(device, isCurrent).tone].accent;
    return device.level === 'alarm' ? getPanelAccent(panelTone) : colors.onColorFaint;
  });
}

export function HomeStatusPanel({ devices, ...input }: HomeSummaryInput & { devices: Device[] }) {
  const hasAlarm = input.problems.some(({ isAlarm }) => isAlarm);
  const now = useNow(hasAlarm ? ALARM_TICK_MS : undefined);
  const isStacked = useStackedLayout();
  const { icon, statistic, action, ...summary } = getHomeSummary(input, now);

  const footer = action && (
    <View style={[styles.footer, (isStacked || !statistic) && styles.stackedFooter]}>
      {statistic && (
        <View style={styles.statistic}>
          <Text variant="caption" color={colors.onColorMuted}>
            {statistic.label}
          </Text>
          <Text variant="heading" isTabular>
            {statistic.value}
          </Text>
        </View>
      )}
      <Button
        size="compact"
        variant={summary.tone === 'good' ? 'outline' : 'inverse'}
        tone={summary.tone}
        icon={action.icon}
        label={action.label}
        onPress={() => router.push(action.href)}
      />
    </View>
  );

  const ring = (
    <SegmentRing segmentColors={getArcColors(devices, summary.tone, input.freshness === 'current')}>
      <Icon icon={icon} size={34} color={colors.onColor} />
    </SegmentRing>
  );

  return <StatusPanel {...summary} graphic={ring} footer={footer} />;
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedFooter: { flexDirection: 'column', alignItems: 'stretch' },
  statistic: { flexGrow: 1, flexShrink: 1 },
});
