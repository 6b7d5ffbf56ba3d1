import { differenceInDays } from 'date-fns/differenceInDays';
import { formatDuration } from 'date-fns/formatDuration';
import { intervalToDuration } from 'date-fns/intervalToDuration';
import { parseISO } from 'date-fns/parseISO';
import { startOfDay } from 'date-fns/startOfDay';
import { t } from 'i18next';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Plug from 'lucide-react-native/icons/plug';
import Shield from 'lucide-react-native/icons/shield';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Unplug from 'lucide-react-native/icons/unplug';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { joinDetails } from '@/content/format-text';
import { formatTimeOrDate } from '@/content/format-time';
import type { IconComponent, Tone } from '@/design-system';
import type { Device } from '@/models';
import { hasProblem } from '@/models/device-problems';

const MAX_DAY_COUNT_SHOWN = 60;

interface HealthRow {
  title: string;
  subtitle?: string;
  value: string;
  icon: IconComponent;
  tone?: Tone;
}

function getPowerRow({ onMainsPower }: Device): HealthRow {
  const title = t('device.health.power');
  if (onMainsPower === undefined) return { title, icon: Plug, value: t('device.health.unknown') };
  if (onMainsPower) return { title, icon: Plug, value: t('device.health.pluggedIn') };
  return { title, icon: Unplug, tone: 'warning', value: t('device.health.onBattery') };
}

function getBatteryRow(device: Device): HealthRow {
  const { batteryPct, capabilities } = device;
  const title = t(`device.health.${capabilities.mainsPowered ? 'backupBattery' : 'battery'}`);
  const level = batteryPct === undefined ? undefined : `${batteryPct}%`;
  if (hasProblem(device, 'lowBattery')) {
    const value = joinDetails(t('device.health.lowBattery'), level);
    return { title, icon: BatteryLow, tone: 'warning', value };
  }
  return { title, icon: BatteryFull, value: level ?? t('device.health.unknown') };
}

function getSignalRow({ signal, connectionLost }: Device): HealthRow {
  const title = t('device.health.signal');
  if (connectionLost) {
    return { title, icon: WifiOff, tone: 'warning', value: t('device.health.noConnection') };
  }
  const value = signal ? t(`device.health.signals.${signal}`) : t('device.health.unknown');
  if (signal !== 'weak') return { title, icon: Wifi, value };
  return { title, icon: Wifi, tone: 'warning', value, subtitle: t('device.health.weakSignalHint') };
}

function getLastTestRow({ lastTest }: Device, now: Date): HealthRow {
  const title = t('device.health.lastTest');
  if (!lastTest) return { title, icon: Shield, value: t('device.health.neverTested') };
  const { result, at } = lastTest;
  const value = joinDetails(t(`device.test.results.${result}`), formatTimeOrDate(at, now));
  if (result === 'passed') return { title, icon: ShieldCheck, value };
  return { title, icon: ShieldAlert, tone: 'warning', value };
}

export function listHealthRows(device: Device, now: Date): HealthRow[] {
  // A device often stops reporting because it lost power, so its last values can be wrong.
  const subtitle = device.connectionLost ? t('device.health.lastKnown') : undefined;
  const rows = [
    { ...getBatteryRow(device), subtitle },
    getSignalRow(device),
    getLastTestRow(device, now),
  ];
  return device.capabilities.mainsPowered ? [{ ...getPowerRow(device), subtitle }, ...rows] : rows;
}

/** "8 years, 2 months left" or "30 days left" */
function formatRemainingLife(start: Date, end: Date): string {
  const days = differenceInDays(end, start);
  if (days < 1) return t('device.life.lastDay');
  const duration =
    days <= MAX_DAY_COUNT_SHOWN
      ? formatDuration({ days })
      : formatDuration(intervalToDuration({ start, end }), {
          format: ['years', 'months'],
          delimiter: ', ',
        });
  return t('device.life.remaining', { duration });
}

interface ServiceLife {
  title: string;
  usedFraction: number;
  tone: Tone;
}

export function getServiceLife(device: Device, replaceBy: string, now: Date): ServiceLife {
  if (hasProblem(device, 'endOfLife')) {
    return { title: t('device.life.ended'), usedFraction: 1, tone: 'danger' };
  }
  const [start, today, end] = [parseISO(device.installedAt), startOfDay(now), parseISO(replaceBy)];
  return {
    title: formatRemainingLife(today, end),
    usedFraction: differenceInDays(today, start) / Math.max(1, differenceInDays(end, start)),
    tone: hasProblem(device, 'replaceSoon') ? 'warning' : 'good',
  };
}
