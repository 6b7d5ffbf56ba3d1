import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/application/error-message';
import { Button, FieldError, Sheet, Text } from '@/design-system';

import { OwnerActions, type OwnerMenuProps } from './owner-actions';
import { useDeviceRemoval } from './use-device-removal';

/** The removal is confirmed in the same sheet, because iOS presents one modal at a time. */
export function OwnerSheet({ device, menu }: OwnerMenuProps) {
  const { t } = useTranslation();
  const { removeDevice, isRemoving, isRemoved, error, clearError } = useDeviceRemoval(device);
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
          <Text>{t(`device.removal.${subject}`, { name: device.name })}</Text>
          {error && <FieldError message={getErrorMessage(error)} />}
          <Button
            variant="danger"
            label={t('device.removal.confirm')}
            isBusy={isRemoving}
            onPress={removeDevice}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={closeSheet} />
        </>
      )}
    </Sheet>
  );
}
