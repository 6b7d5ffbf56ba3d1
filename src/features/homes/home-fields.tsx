import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/form-fields';

import { LocationField, type LocationFieldProps } from './location-field';

export function HomeFields({ control, radiusM }: LocationFieldProps) {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('homes.name.label')}
        placeholder={t('homes.name.placeholder')}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <LocationField control={control} radiusM={radiusM} />
      <FormTextField
        control={control}
        name="address"
        label={t('homes.address.label')}
        hint={t('homes.address.hint')}
        autoCapitalize="words"
        autoComplete="street-address"
        returnKeyType="done"
      />
    </>
  );
}
