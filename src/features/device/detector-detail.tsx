import { useTranslation } from 'react-i18next';

import { useRefreshServerData } from '@/application/connectivity/use-refresh-server-data';
import { useNow } from '@/application/lifecycle/use-now';
import { MeasureChart } from '@/components/air/measure-chart';
import { MeasureTiles } from '@/components/air/measure-tiles';
import { SilenceControl } from '@/components/silence/silence-control';
import { Card, Section } from '@/design-system';

import { AlarmPanel } from './alarm-panel';
import { listAlarmViews } from './alarm-view-model';
import { CoLevel } from './co-level';
import { CoPeakWarning } from './co-peak-warning';
import { DeviceFacts } from './device-facts';
import { DeviceFrame, type DeviceDetailProps } from './device-frame';
import { DeviceHealth } from './device-health';
import { CoHero, VerdictHero } from './device-hero';
import { OtherDeviceHazard } from './other-device-hazard';
import { OwnerActions } from './owner-actions';
import { ProblemCard } from './problem-card';
import { RecentAlerts } from './recent-alerts';
import { TestControl } from './test-control';
import { useDeviceAlarms } from './use-device-alarms';
import { useOwnerMenu } from './use-owner-menu';

/** The detail of every paired device that detects hazards. Its capabilities select the parts. */
export function DetectorDetail({ device, isOwner, freshness, removal }: DeviceDetailProps) {
  const { t } = useTranslation();
  const menu = useOwnerMenu(removal);
  const refreshServerData = useRefreshServerData();
  const alarms = useDeviceAlarms(device.id);
  const alarmViews = listAlarmViews(device, alarms, useNow());

  const { hazards, measures, monitorsAir } = device.capabilities;
  const soundingAlarm = alarms.find(({ phase }) => phase !== 'silenced');
  const hasAlarm = alarmViews.length > 0;
  const hasCoHero = !hasAlarm && hazards.every((hazard) => hazard === 'co');
  const Hero = hasCoHero ? CoHero : VerdictHero;
  const dayChart = (
    <Section title={t('measures.chart.periods.day')}>
      <MeasureChart device={device} period="day" />
    </Section>
  );
  const testControl = <TestControl device={device} />;

  return (
    <DeviceFrame
      device={device}
      menu={isOwner ? menu : undefined}
      onRefresh={refreshServerData}
      footer={
        soundingAlarm ? (
          <SilenceControl key={soundingAlarm.id} event={soundingAlarm} />
        ) : (
          testControl
        )
      }
    >
      {alarmViews.map((alarm) => (
        <AlarmPanel key={alarm.hazard} alarm={alarm} model={device.model} />
      ))}
      <OtherDeviceHazard device={device} />
      {!hasAlarm && <Hero device={device} freshness={freshness} />}
      <CoPeakWarning device={device} />
      {device.problems.map((problem) => (
        <ProblemCard
          key={problem.eventId ?? problem.kind}
          device={device}
          problem={problem}
          isOwner={isOwner}
        />
      ))}
      {measures.includes('coPpm') && !hasCoHero && (
        <Card>
          <CoLevel device={device} isCurrent={freshness === 'current'} />
        </Card>
      )}
      <MeasureTiles device={device} />
      {monitorsAir && dayChart}
      <DeviceHealth device={device} />
      {soundingAlarm && testControl}
      {!monitorsAir && dayChart}
      <RecentAlerts device={device} />
      <DeviceFacts device={device} />
      {isOwner && (
        <Section title={t('device.manage.title')}>
          <OwnerActions device={device} menu={menu} />
        </Section>
      )}
    </DeviceFrame>
  );
}
