import { router } from 'expo-router';
import { t } from 'i18next';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Plug from 'lucide-react-native/icons/plug';
import Unplug from 'lucide-react-native/icons/unplug';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/application/lifecycle/use-now';
import { getDeviceStatus } from '@/components/device/device-status';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { formatAge, formatTimeOrDate } from '@/content/format-time';
import { Card, colors, Icon, spacing, StatusLabel, Text, tones } from '@/design-system';
import type { Device } from '@/models';

function getPowerSummary({ onMainsPower, batteryPct, problems, state }: Device) {
  if (state === 'retired') return undefined;
  if (onMainsPower) return { icon: Plug, label: t('dashboard.card.mains') };
  if (batteryPct !== undefined) {
    return {
      icon: problems.some(({ kind }) => kind === 'lowBattery') ? BatteryLow : BatteryFull,
      label: `${batteryPct}%`,
      spokenLabel: t('dashboard.card.battery', { percent: batteryPct }),
    };
  }
  return onMainsPower === false ? { icon: Unplug, label: t('dashboard.card.backup') } : undefined;
}

export function DeviceCard({ device, isCurrent }: { device: Device; isCurrent: boolean }) {
  const now = useNow();
  const { label, tone } = getDeviceStatus(device, isCurrent);
  const power = getPowerSummary(device);
  const formatCheckIn = isCurrent && device.state !== 'retired' ? formatAge : formatTimeOrDate;
  const lastSeen = device.lastSeenAt && formatCheckIn(device.lastSeenAt, now);
  const spokenParts = [
    device.name,
    device.room,
    label,
    power?.spokenLabel ?? power?.label,
    lastSeen,
  ];
  const { accent, tint } = tones[tone];

  return (
    <Card
      label={spokenParts.filter(Boolean).join(', ')}
      onPress={() => router.push(`/devices/${device.id}`)}
      style={[
        styles.card,
        device.level === 'alarm' && { borderColor: accent, backgroundColor: tint },
      ]}
    >
      <View style={styles.top}>
        <DeviceIllustration model={device.model} size={48} tone={tone} />
        <StatusLabel label={label} color={accent} />
      </View>
      <Text variant="label">{device.name}</Text>
      <Text variant="caption">{device.room}</Text>
      <View style={styles.bottom}>
        {power && (
          <View style={styles.power}>
            <Icon icon={power.icon} size={16} color={colors.textCaption} />
            <Text variant="caption">{power.label}</Text>
          </View>
        )}
        <Text variant="caption">{lastSeen}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  top: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    marginBottom: spacing.xs,
  },
  bottom: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: 'auto',
    paddingTop: spacing.sm,
  },
  power: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
