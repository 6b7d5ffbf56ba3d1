import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { nameSchema } from '@/application/interaction/forms';
import { useDevicesQuery } from '@/application/queries/device-queries';
import { colors, pressedStyle, radii, sizes, spacing, Text, tones } from '@/design-system';

import { FormTextField, getNextKeyProps } from './form-fields';

const MAX_SUGGESTION_COUNT = 9;

const deviceNameSchema = z.object({ room: nameSchema, name: nameSchema });

export function useDeviceNameForm(defaultValues: z.input<typeof deviceNameSchema>) {
  return useForm({ resolver: standardSchemaResolver(deviceNameSchema), defaultValues });
}

export type DeviceNameForm = ReturnType<typeof useDeviceNameForm>;

interface DeviceNameFieldsProps {
  form: DeviceNameForm;
  homeId: string;
  onSubmit: () => void;
}

/** The rooms that the home already has, then common ones. */
function RoomSuggestions({ form, homeId }: Omit<DeviceNameFieldsProps, 'onSubmit'>) {
  const { t } = useTranslation();
  const selectedRoom = useWatch({ control: form.control, name: 'room' });
  const usedRooms = useDevicesQuery(homeId).data?.map(({ room }) => room) ?? [];
  const rooms = new Set([...usedRooms, ...t('device.fields.rooms', { returnObjects: true })]);

  return (
    <View role="radiogroup" aria-label={t('device.fields.suggestions')} style={styles.suggestions}>
      {[...rooms].slice(0, MAX_SUGGESTION_COUNT).map((room) => (
        <Pressable
          key={room}
          role="radio"
          aria-checked={room === selectedRoom}
          onPress={() => form.setValue('room', room, { shouldDirty: true, shouldValidate: true })}
          style={({ pressed }) => [
            styles.suggestion,
            room === selectedRoom && styles.selected,
            pressed && pressedStyle,
          ]}
        >
          <Text variant="label" align="center">
            {room}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

export function DeviceNameFields({ form, homeId, onSubmit }: DeviceNameFieldsProps) {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        control={form.control}
        name="room"
        label={t('device.fields.room')}
        placeholder={t('device.fields.roomPlaceholder')}
        autoComplete="off"
        {...getNextKeyProps(() => form.setFocus('name'))}
      />
      <RoomSuggestions form={form} homeId={homeId} />
      <FormTextField
        control={form.control}
        name="name"
        label={t('device.fields.name')}
        hint={t('device.fields.nameHint')}
        autoComplete="off"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  suggestion: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.barBorder,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  selected: { borderColor: tones.info.accent, backgroundColor: tones.info.tint },
});
