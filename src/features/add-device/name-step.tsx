import Power from 'lucide-react-native/icons/power';
import { useTranslation } from 'react-i18next';

import { useCurrentHome } from '@/application/current-home';
import { DeviceNameFields, type DeviceNameForm } from '@/components/device-name-fields';
import { Button, Note, Text } from '@/design-system';
import type { DeviceIdentity } from '@/models';

import { IdentityCard } from './identity-card';
import { StepScreen, type Flow } from './step-screen';

interface NameStepProps {
  flow: Flow;
  form: DeviceNameForm;
  identity: DeviceIdentity;
  onSubmit: () => void;
}

export function NameStep({ flow, form, identity, onSubmit }: NameStepProps) {
  const { t } = useTranslation();
  const home = useCurrentHome();

  const footer = (
    <>
      <Note icon={Power} text={t('addDevice.name.powerOn')} />
      <Button label={t('addDevice.name.connect')} onPress={onSubmit} />
    </>
  );

  return (
    <StepScreen flow={flow} footer={footer}>
      <IdentityCard identity={identity} />
      <Text role="heading" variant="title">
        {t('addDevice.name.title')}
      </Text>
      <DeviceNameFields form={form} homeId={home.id} onSubmit={onSubmit} />
    </StepScreen>
  );
}
