import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { RoutedDevice } from '@/components/device/device-route';
import { Screen } from '@/components/screen';
import { IconButton, spacing, Text, type ScreenBodyProps } from '@/design-system';
import type { Device } from '@/models';

import { OwnerSheet } from './owner-sheet';
import type { DeviceRemoval } from './use-device-removal';
import type { OwnerMenu } from './use-owner-menu';

const MAX_HEADING_LENGTH = 20;
// The header does not scroll, so larger text would leave little room for the content.
const MAX_TITLE_FONT_SCALE = 1.3;

export interface DeviceDetailProps extends RoutedDevice {
  removal: DeviceRemoval;
}

interface DeviceFrameProps extends ScreenBodyProps {
  device: Device;
  /** Absent for a member. */
  menu?: OwnerMenu;
}

/** A screen titled with the room and name of `device`, with the owner's menu. */
export function DeviceFrame({ device, menu, ...body }: DeviceFrameProps) {
  const { t } = useTranslation();

  const title = (
    <View style={styles.title}>
      <Text
        role="heading"
        variant={device.room.length > MAX_HEADING_LENGTH ? 'label' : 'heading'}
        align="center"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
      >
        {device.room}
      </Text>
      <Text variant="caption" align="center" maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}>
        {device.name}
      </Text>
    </View>
  );
  const menuButton = menu && (
    <IconButton
      icon={Ellipsis}
      label={t('device.manage.title')}
      onPress={() => menu.openPage('actions')}
    />
  );

  return (
    <>
      <Screen {...body} title={title} action={menuButton} />
      {menu && <OwnerSheet device={device} menu={menu} />}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingVertical: spacing.sm },
});
