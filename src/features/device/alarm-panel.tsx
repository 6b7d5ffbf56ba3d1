import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { Button, StatusPanel } from '@/design-system';
import type { DeviceModel } from '@/models';

import type { AlarmView } from './alarm-view-model';

export function AlarmPanel({ alarm, model }: { alarm: AlarmView; model: DeviceModel }) {
  const { t } = useTranslation();
  const { hazard, eventId, isSilenced, detail } = alarm;
  const tone = isSilenced ? 'warning' : 'danger';

  return (
    <StatusPanel
      tone={tone}
      eyebrow={t(isSilenced ? 'device.alarm.silenced' : 'device.alarm.sounding')}
      title={t(`common.hazards.${hazard}`)}
      detail={detail}
      graphic={<DeviceIllustration model={model} size={88} tone={tone} />}
      footer={
        <Button
          size="compact"
          variant="inverse"
          tone={tone}
          label={t('device.alarm.open')}
          onPress={() => router.push(`/alarm/${eventId}`)}
        />
      }
    />
  );
}
