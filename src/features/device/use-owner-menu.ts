import { useState } from 'react';

type MenuPage = 'actions' | 'removal';

/** The state of the owner's sheet. `page` outlives `isOpen`, so the sheet fades out unchanged. */
export function useOwnerMenu() {
  const [page, setPage] = useState<MenuPage>('actions');
  const [isOpen, setIsOpen] = useState(false);

  return {
    page,
    isOpen,
    openPage: (newPage: MenuPage) => {
      setPage(newPage);
      setIsOpen(true);
    },
    closeMenu: () => setIsOpen(false),
  };
}

export type OwnerMenu = ReturnType<typeof useOwnerMenu>;
