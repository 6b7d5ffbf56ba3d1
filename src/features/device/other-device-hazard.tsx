import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useCoDetection, type CoDetection } from '@/application/air/use-co-detection';
import { useOpenAlarmsQuery } from '@/application/queries/event-queries';
import { coBandTones } from '@/components/air/band-tones';
import { eventAppearances } from '@/components/events/event-appearance';
import { getEventHeading } from '@/components/events/event-view-model';
import { formatMeasure } from '@/content/format-measure';
import { joinDetails } from '@/content/format-text';
import { Banner } from '@/design-system';
import type { Device, DeviceEvent } from '@/models';

function AlarmBanner({ alarm }: { alarm: DeviceEvent }) {
  const { t } = useTranslation();
  const { title, icon } = getEventHeading(alarm);

  return (
    <Banner
      tone="danger"
      icon={icon}
      title={joinDetails(title, alarm.room)}
      message={t('device.alarm.otherDevice')}
      action={{ label: t('device.alarm.open'), onPress: () => router.push(`/alarm/${alarm.id}`) }}
    />
  );
}

function CoBanner({ detection: { deviceId, room, coPpm, coBand } }: { detection: CoDetection }) {
  const { t } = useTranslation();
  const level = formatMeasure('coPpm', coPpm, 'celsius');

  return (
    <Banner
      tone={coBandTones[coBand]}
      icon={eventAppearances.co.icon}
      title={t('device.co.otherDevice')}
      message={t(`air.summary.co.${coBand}`, { level, room })}
      action={{
        label: t('device.co.openOtherDevice'),
        onPress: () => router.push(`/devices/${deviceId}`),
      }}
    />
  );
}

/** Keeps a healthy device's screen from looking safe while another one alarms or measures CO. */
export function OtherDeviceHazard({ device }: { device: Device }) {
  const coDetection = useCoDetection(device.homeId);
  const alarms = useOpenAlarmsQuery().data?.filter(({ homeId }) => homeId === device.homeId) ?? [];
  const otherAlarm = alarms.find(({ deviceId }) => deviceId !== device.id);
  // The advice for a CO level, such as opening windows, would contradict that of these alarms.
  const hasLifeAlarm = alarms.some(({ type }) => type === 'smoke' || type === 'co');

  return (
    <>
      {otherAlarm && <AlarmBanner alarm={otherAlarm} />}
      {coDetection && coDetection.deviceId !== device.id && !hasLifeAlarm && (
        <CoBanner detection={coDetection} />
      )}
    </>
  );
}
