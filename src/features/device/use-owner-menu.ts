import { useState } from 'react';

import type { DeviceRemoval } from './use-device-removal';

type MenuPage = 'actions' | 'removal';

/** The state of the owner's sheet. `page` outlives `isOpen`, so the sheet fades out unchanged. */
export function useOwnerMenu(removal: DeviceRemoval) {
  const [page, setPage] = useState<MenuPage>('actions');
  const [isOpen, setIsOpen] = useState(false);

  return {
    page,
    isOpen,
    removal,
    openPage: (newPage: MenuPage) => {
      setPage(newPage);
      setIsOpen(true);
    },
    closeMenu: () => setIsOpen(false),
  };
}

export type OwnerMenu = ReturnType<typeof useOwnerMenu>;
