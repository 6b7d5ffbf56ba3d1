import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { ChoiceRow, List, sizes, spacing, Text } from '@/design-system';
import { deviceModelValues, type DeviceModel } from '@/models';

interface ModelPickerProps {
  selectedModel: DeviceModel | undefined;
  onSelect: (model: DeviceModel) => void;
}

export function ModelPicker({ selectedModel, onSelect }: ModelPickerProps) {
  const { t } = useTranslation();

  return (
    <View role="radiogroup" aria-label={t('addDevice.manual.model')} style={styles.picker}>
      <Text variant="label">{t('addDevice.manual.model')}</Text>
      <List>
        {deviceModelValues.map((model) => (
          <ChoiceRow
            key={model}
            title={t(`common.models.${model}`)}
            subtitle={t(`addDevice.manual.modelHints.${model}`)}
            leading={<DeviceIllustration model={model} size={sizes.iconDisc} tone="info" />}
            isSelected={model === selectedModel}
            onPress={() => onSelect(model)}
          />
        ))}
      </List>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm, marginTop: spacing.xs },
});
