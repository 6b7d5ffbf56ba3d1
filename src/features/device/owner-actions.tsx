import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import Wifi from 'lucide-react-native/icons/wifi';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { List, ListRow } from '@/design-system';
import type { Device } from '@/models';

/** The state of the owner's sheet. `page` outlives `isOpen`, so the sheet fades out unchanged. */
export function useOwnerMenu() {
  const [page, setPage] = useState<'actions' | 'removal'>('actions');
  const [isOpen, setIsOpen] = useState(false);

  return {
    page,
    isOpen,
    openPage: (newPage: typeof page) => {
      setPage(newPage);
      setIsOpen(true);
    },
    closeMenu: () => setIsOpen(false),
  };
}

export interface OwnerMenuProps {
  device: Device;
  menu: ReturnType<typeof useOwnerMenu>;
}

export function OwnerActions({ device, menu }: OwnerMenuProps) {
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
