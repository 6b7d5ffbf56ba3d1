import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/application/api/error-message';
import { Banner, Button, FieldError, Sheet, Text } from '@/design-system';
import type { Device } from '@/models';

import { OwnerActions } from './owner-actions';
import type { OwnerMenu } from './use-owner-menu';

/** The removal is confirmed in the same sheet, because iOS presents one modal at a time. */
export function OwnerSheet({ device, menu }: { device: Device; menu: OwnerMenu }) {
  const { t } = useTranslation();
  const { removeDevice, isRemoving, isRemoved, error, clearError } = menu.removal;
  const subject = device.state === 'retired' ? 'camera' : 'alarm';

  function closeSheet() {
    clearError();
    menu.closeMenu();
  }

  return (
    <Sheet
      isOpen={menu.isOpen && !isRemoved}
      onClose={closeSheet}
      title={t(menu.page === 'actions' ? 'device.manage.title' : 'device.removal.title')}
      closeLabel={t('common.close')}
    >
      {menu.page === 'actions' ? (
        <OwnerActions device={device} menu={menu} />
      ) : (
        <>
          {device.problems.some(({ hazard }) => hazard) && (
            <Banner
              {...t('device.removal.openHazard', { returnObjects: true })}
              tone="danger"
              icon={Siren}
            />
          )}
          <Text>{t(`device.removal.${subject}`, { name: device.name })}</Text>
          {error && <FieldError message={getErrorMessage(error)} />}
          <Button
            variant="danger"
            label={t('device.removal.confirm')}
            isBusy={isRemoving}
            onPress={() => removeDevice(device)}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}
