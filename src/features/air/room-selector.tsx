import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTemperatureUnit } from '@/application/air/use-temperature-unit';
import { useNow } from '@/application/lifecycle/use-now';
import { useLatestReading } from '@/application/queries/device-queries';
import { useDeviceConfidence } from '@/components/air/use-device-confidence';
import { getRoomLabel } from '@/components/device/room-label';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import {
  Card,
  ChoiceRow,
  Icon,
  IconDisc,
  List,
  ListRow,
  Section,
  SegmentedControl,
  Sheet,
  sizes,
} from '@/design-system';
import type { Device } from '@/models';

import { getRoomRating } from './air-summary-view-model';

// Beyond these, the tabs overflow a small phone and the selected one can be out of view.
const MAX_TAB_COUNT = 3;
const MAX_TOTAL_LABEL_LENGTH = 30;

interface RoomSelectorProps {
  devices: Device[];
  selectedDevice: Device;
  onSelect: (deviceId: string) => void;
}

interface RoomChoiceProps {
  device: Device;
  title: string;
  isSelected: boolean;
  onPress: () => void;
}

function RoomChoice({ device, ...rowProps }: RoomChoiceProps) {
  const reading = useLatestReading(device);
  const { freshness, canSayGood, needsAttention } = useDeviceConfidence(device);
  const unit = useTemperatureUnit();
  const { icon, tone, title } = getRoomRating(
    device.room,
    { reading, freshness, canSayGood, needsAttention, unit },
    useNow(),
  );

  return (
    <ChoiceRow {...rowProps} subtitle={title} leading={<IconDisc icon={icon} tone={tone} />} />
  );
}

function RoomPicker({ devices, selectedDevice, onSelect }: RoomSelectorProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Card holdsRow>
        <ListRow
          title={getRoomLabel(selectedDevice, devices)}
          subtitle={t('air.rooms.compare', { count: devices.length })}
          leading={
            <DeviceIllustration model={selectedDevice.model} size={sizes.iconDisc} tone="info" />
          }
          trailing={<Icon icon={ChevronDown} />}
          hasChevron={false}
          onPress={() => setIsOpen(true)}
        />
      </Card>
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('air.rooms.title')}
        closeLabel={t('common.close')}
      >
        <List>
          {devices.map((device) => (
            <RoomChoice
              key={device.id}
              device={device}
              title={getRoomLabel(device, devices)}
              isSelected={device.id === selectedDevice.id}
              onPress={() => {
                setIsOpen(false);
                onSelect(device.id);
              }}
            />
          ))}
        </List>
      </Sheet>
    </>
  );
}

/** Tabs for a few rooms; for more, a sheet that rates them all. */
export function RoomSelector(props: RoomSelectorProps) {
  const { devices, selectedDevice, onSelect } = props;
  if (devices.length === 1) return <Section level="group" title={selectedDevice.room} />;

  const options = devices.map((device) => ({
    value: device.id,
    label: getRoomLabel(device, devices),
  }));
  const totalLabelLength = options.reduce((total, { label }) => total + label.length, 0);
  if (options.length > MAX_TAB_COUNT || totalLabelLength > MAX_TOTAL_LABEL_LENGTH)
    return <RoomPicker {...props} />;

  return (
    <SegmentedControl options={options} selectedValue={selectedDevice.id} onSelect={onSelect} />
  );
}
