import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { EventFilter } from '@/application/queries/event-queries';
import { eventAppearances } from '@/components/events/event-appearance';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { IconDisc, sizes, spacing } from '@/design-system';
import { eventTypeValues, type Device } from '@/models';

import { FilterPicker } from './filter-picker';

interface HistoryFiltersProps {
  devices: Device[];
  filter: EventFilter;
  onChange: (filter: EventFilter) => void;
}

export function HistoryFilters({ devices, filter, onChange }: HistoryFiltersProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.filters}>
      <FilterPicker
        name="device"
        options={devices.map(({ id, room, name, model }) => ({
          value: id,
          title: room,
          subtitle: name,
          leading: <DeviceIllustration model={model} size={sizes.iconDisc} tone="neutral" />,
        }))}
        selectedValue={filter.deviceId}
        onSelect={(deviceId) => onChange({ ...filter, deviceId })}
      />
      <FilterPicker
        name="type"
        options={eventTypeValues.map((type) => ({
          value: type,
          title: t(`history.types.${type}`),
          leading: <IconDisc {...eventAppearances[type]} />,
        }))}
        selectedValue={filter.type}
        onSelect={(type) => onChange({ ...filter, type })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginBottom: spacing.lg },
});
