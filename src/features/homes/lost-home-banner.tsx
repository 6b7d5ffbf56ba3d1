import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { useHomesQuery } from '@/application/queries/home-queries';
import { Banner } from '@/design-system';
import { useSessionStore } from '@/store/session-store';

/** Explains why the home that was open is gone, unless the user removed it on this phone. */
export function LostHomeBanner() {
  const { t } = useTranslation();
  const { data: homes } = useHomesQuery();
  const home = useSessionStore((state) => state.lastOpenedHome);
  if (!home || !homes || homes.some(({ id }) => id === home.id)) return null;

  return (
    <Banner
      tone="warning"
      icon={BellOff}
      title={t('homes.lost.title', { name: home.name })}
      message={t('homes.lost.message')}
    />
  );
}
