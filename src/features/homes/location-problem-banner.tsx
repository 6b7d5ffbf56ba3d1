import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/application/interaction/use-announcement';
import { useServices } from '@/application/services';
import { Banner } from '@/design-system';

import type { LocationProblem } from './locate-home';

export function LocationProblemBanner({ problem }: { problem: LocationProblem }) {
  const { t } = useTranslation();
  const { phone, HomeMap } = useServices();
  const needsSettings = problem === 'denied' || (problem === 'approximate' && !HomeMap);
  const settingsAction = {
    label: t('homes.location.settings'),
    onPress: () => void phone.openSettings(),
  };
  const title = t(`homes.location.problems.${problem}.title`);
  useAnnouncement(title);

  return (
    <Banner
      tone="warning"
      icon={MapPinOff}
      title={title}
      message={t(`homes.location.problems.${problem}.${HomeMap ? 'withMap' : 'withoutMap'}`)}
      action={needsSettings ? settingsAction : undefined}
    />
  );
}
