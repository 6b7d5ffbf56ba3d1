import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';

import { usePushPermissionQuery } from '@/application/queries/permission-queries';
import { useServices } from '@/application/services';
import { Banner } from '@/design-system';

/** Stays on the Dashboard for as long as an alarm push cannot reach this phone. */
export function NotificationWarning() {
  const { t } = useTranslation();
  const { pushNotifications, phone } = useServices();
  const { data: permission, refetch } = usePushPermissionQuery();
  if (!permission || permission.status === 'granted') return null;
  const { status } = permission;

  async function enableNotifications() {
    await (status === 'denied' ? phone.openSettings() : pushNotifications.requestPermission());
    await refetch();
  }

  return (
    <Banner
      tone="danger"
      icon={BellOff}
      title={t(`dashboard.notifications.${status}.title`)}
      message={t(`dashboard.notifications.${status}.message`)}
      action={{
        label: t(`dashboard.notifications.${status}.action`),
        onPress: () => void enableNotifications(),
      }}
    />
  );
}
