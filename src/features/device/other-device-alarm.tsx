import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useOpenAlarmsQuery } from '@/application/queries/event-queries';
import { getEventHeading } from '@/components/event-view-model';
import { joinDetails } from '@/content/format-text';
import { Banner } from '@/design-system';
import type { Device } from '@/models';

/** Keeps a healthy device's screen from looking safe during an alarm elsewhere in its home. */
export function OtherDeviceAlarm({ device }: { device: Device }) {
  const { t } = useTranslation();
  const alarm = useOpenAlarmsQuery().data?.find(
    ({ homeId, deviceId }) => homeId === device.homeId && deviceId !== device.id,
  );
  if (!alarm) return null;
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
