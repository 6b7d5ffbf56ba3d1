import { useMutation } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';

import { useRefreshServerData } from '@/application/connectivity/use-refresh-server-data';
import { useLocationPermissionQuery } from '@/application/queries/permission-queries';
import type { TestBlocker } from '@/application/self-test/test-blocker';
import { useServices } from '@/application/services';
import { Button, Note, type IconComponent } from '@/design-system';

type Fix = 'requestLocation' | 'openSettings' | 'checkAgain';

const blockerViews: Record<TestBlocker, { icon: IconComponent; fix?: Fix }> = {
  phoneOffline: { icon: WifiOff },
  deviceOffline: { icon: WifiOff },
  checking: { icon: LocateFixed },
  checkFailed: { icon: Info, fix: 'checkAgain' },
  locationUndetermined: { icon: MapPinOff, fix: 'requestLocation' },
  locationDenied: { icon: MapPinOff, fix: 'openSettings' },
  locationApproximate: { icon: MapPinOff, fix: 'openSettings' },
  presenceUnknown: { icon: MapPinOff, fix: 'checkAgain' },
  away: { icon: MapPinOff },
  alarmActive: { icon: Info },
  testInProgress: { icon: Info },
  pairingIncomplete: { icon: Info },
};

function FixButton({ fix }: { fix: Fix }) {
  const { t } = useTranslation();
  const { location, phone } = useServices();
  const { refetch: refetchPermission } = useLocationPermissionQuery();
  const actions: Record<Fix, () => Promise<unknown>> = {
    requestLocation: () => location.requestForegroundPermission().then(() => refetchPermission()),
    openSettings: () => phone.openSettings(),
    checkAgain: useRefreshServerData(),
  };
  const { mutate: applyFix, isPending } = useMutation({ mutationFn: actions[fix] });

  return (
    <Button
      variant="secondary"
      size="compact"
      label={t(`device.test.fixes.${fix}`)}
      isBusy={isPending}
      onPress={applyFix}
    />
  );
}

/** Why a test cannot start, with a button if the user can fix it on the phone. */
export function TestBlockerNote({ blocker }: { blocker: TestBlocker }) {
  const { t } = useTranslation();
  const { icon, fix } = blockerViews[blocker];

  return (
    <>
      <Note icon={icon} text={t(`device.test.blockers.${blocker}`)} />
      {fix && <FixButton fix={fix} />}
    </>
  );
}
