import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/application/services';
import { FormPasswordField, FormTextField, getNextKeyProps } from '@/components/forms/form-fields';
import { Banner, Button, Note, Text } from '@/design-system';
import type { DeviceIdentity } from '@/models';

import { IdentityCard } from './identity-card';
import { StepScreen, type Flow } from './step-screen';
import { getBandWarning, type WifiForm } from './wifi-form';

interface WifiStepProps {
  flow: Flow;
  form: WifiForm;
  identity: DeviceIdentity;
  /** What the user must do at the device before submitting. */
  instruction?: string;
  submitLabel: string;
  onSubmit: () => void;
}

/** Reads the phone's network, and fills an empty network name with it. */
function useNetworkPrefill({ getValues, setValue }: WifiForm) {
  const { wifiInspector } = useServices();
  const { data: network } = useQuery({
    queryKey: ['currentWifiNetwork'],
    queryFn: () => wifiInspector.getCurrentNetwork(),
    gcTime: 0,
    meta: { isLocal: true },
  });

  useEffect(() => {
    if (network && getValues('ssid') === '') setValue('ssid', network.ssid);
  }, [network, getValues, setValue]);

  return network;
}

export function WifiStep(props: WifiStepProps) {
  const { flow, form, identity, instruction, submitLabel, onSubmit } = props;
  const { control } = form;
  const { t } = useTranslation();
  const ssid = useWatch({ control, name: 'ssid' });
  const bandWarning = getBandWarning(ssid, useNetworkPrefill(form));
  const submitForm = () => void form.handleSubmit(() => onSubmit())();

  return (
    <StepScreen flow={flow} footer={<Button label={submitLabel} onPress={submitForm} />}>
      <IdentityCard identity={identity} />
      <Text role="heading" variant="title">
        {t('addDevice.wifi.title')}
      </Text>
      {instruction !== undefined && <Note icon={Info} text={instruction} />}
      <FormTextField
        control={control}
        name="ssid"
        label={t('addDevice.wifi.ssid')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        {...getNextKeyProps(() => form.setFocus('password'))}
      />
      {bandWarning && (
        <Banner
          {...t(`addDevice.wifi.bandWarnings.${bandWarning}`, { returnObjects: true })}
          tone="warning"
          icon={TriangleAlert}
        />
      )}
      <FormPasswordField
        control={control}
        name="password"
        label={t('addDevice.wifi.password')}
        hint={t('addDevice.wifi.passwordHint')}
        // A password manager must not save this as the account's password.
        autoComplete="off"
        importantForAutofill="no"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </StepScreen>
  );
}
