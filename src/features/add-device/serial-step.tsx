import CameraOff from 'lucide-react-native/icons/camera-off';
import QrCode from 'lucide-react-native/icons/qr-code';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { setSubmitError } from '@/application/interaction/forms';
import { useServices } from '@/application/services';
import { hasErrorCode } from '@/application/services/api-transport';
import { FormError, FormTextField } from '@/components/forms/form-fields';
import { Banner, Button, FieldError, Text } from '@/design-system';
import type { DeviceIdentity } from '@/models';

import { ModelPicker } from './model-picker';
import type { SerialForm } from './serial-form';
import { StepScreen, type Flow } from './step-screen';
import { useSerialCheck } from './use-serial-check';

interface SerialStepProps {
  flow: Flow;
  form: SerialForm;
  isCameraDenied: boolean;
  onIdentified: (identity: DeviceIdentity) => void;
  onScanCode: () => void;
}

function CameraDeniedBanner() {
  const { t } = useTranslation();
  const { phone } = useServices();
  const { action, ...text } = t('addDevice.manual.cameraDenied', { returnObjects: true });

  return (
    <Banner
      {...text}
      tone="neutral"
      icon={CameraOff}
      action={{ label: action, onPress: () => void phone.openSettings() }}
    />
  );
}

export function SerialStep(props: SerialStepProps) {
  const { flow, form, isCameraDenied, onIdentified, onScanCode } = props;
  const { control } = form;
  const { t } = useTranslation();
  const serialCheck = useSerialCheck();
  const { errors } = useFormState({ control });
  const { value: model, onChange: selectModel } = useController({ control, name: 'model' }).field;

  const submitForm = form.handleSubmit((identity) =>
    serialCheck.mutate(identity, {
      onSuccess: (checkedIdentity) => onIdentified(checkedIdentity),
      onError: (error) => setSubmitError(form, error),
    }),
  );

  // These errors are in the footer, because the picker is taller than a small screen.
  const footer = (
    <>
      {errors.model?.message !== undefined && <FieldError message={errors.model.message} />}
      <FormError control={control} />
      <Button
        label={t('common.next')}
        isBusy={serialCheck.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <StepScreen flow={flow} footer={footer}>
      {isCameraDenied && <CameraDeniedBanner />}
      <Text role="heading" variant="title">
        {t('addDevice.manual.title')}
      </Text>
      <FormTextField
        control={control}
        name="serial"
        label={t('addDevice.manual.serial')}
        hint={t('addDevice.manual.serialHint')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      {errors.serial && hasErrorCode(serialCheck.error, 'deviceAlreadyRegistered') && (
        <Text variant="caption">{t('addDevice.refusals.deviceAlreadyRegistered.advice')}</Text>
      )}
      <ModelPicker selectedModel={model} onSelect={selectModel} />
      {!isCameraDenied && (
        <Button
          variant="plain"
          icon={QrCode}
          label={t('addDevice.manual.scanInstead')}
          onPress={onScanCode}
        />
      )}
    </StepScreen>
  );
}
