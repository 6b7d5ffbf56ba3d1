import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';

import { List, ListRow } from '@/design-system';
import type { Device } from '@/models';

import type { OwnerMenu } from './use-owner-menu';

export function OwnerActions({ device, menu }: { device: Device; menu: OwnerMenu }) {
  const { t } = useTranslation();

  function openScreen(name: 'rename' | 'wifi') {
    menu.closeMenu();
    router.push(`/devices/${device.id}/${name}`);
  }

  return (
    <List>
      <ListRow
        icon={Pencil}
        title={t('device.manage.rename')}
        onPress={() => openScreen('rename')}
      />
      {device.state !== 'retired' && (
        <ListRow
          icon={Wifi}
          title={t('device.manage.changeWifi')}
          onPress={() => openScreen('wifi')}
        />
      )}
      <ListRow
        icon={Trash}
        tone="danger"
        title={t('device.manage.remove')}
        onPress={() => menu.openPage('removal')}
      />
    </List>
  );
}
