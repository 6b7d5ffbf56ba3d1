import House from 'lucide-react-native/icons/house';
import Power from 'lucide-react-native/icons/power';
import { useTranslation } from 'react-i18next';

import { useCurrentHome } from '@/application/home/current-home';
import { DeviceNameFields, type DeviceNameForm } from '@/components/forms/device-name-fields';
import { ScreenIntro } from '@/components/screen-intro';
import { Button, Note } from '@/design-system';
import type { DeviceModel } from '@/models';

import { StepScreen, type Flow } from './step-screen';

interface NameStepProps {
  flow: Flow;
  form: DeviceNameForm;
  model: DeviceModel;
  onSubmit: () => void;
}

export function NameStep({ flow, form, model, onSubmit }: NameStepProps) {
  const { t } = useTranslation();
  const home = useCurrentHome();
  const powerSource = model === 'coIaq' ? 'mains' : 'battery';

  const footer = (
    <>
      <Note icon={Power} text={t(`addDevice.name.powerOn.${powerSource}`)} />
      <Button label={t('addDevice.name.connect')} onPress={onSubmit} />
    </>
  );

  return (
    <StepScreen flow={flow} footer={footer}>
      <ScreenIntro
        title={t('addDevice.name.title')}
        message={t(`addDevice.name.placement.${model}`)}
      />
      <Note icon={House} text={t('addDevice.name.home', { home: home.name })} />
      <DeviceNameFields form={form} homeId={home.id} onSubmit={onSubmit} />
    </StepScreen>
  );
}
