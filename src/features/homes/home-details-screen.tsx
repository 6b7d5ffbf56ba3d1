import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useCurrentHome } from '@/application/home/current-home';
import { LeaveHomeRow } from '@/components/account/leave-home-row';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { FormSubmit } from '@/components/forms/form-fields';
import { FormNavigation } from '@/components/forms/form-navigation';
import { Screen } from '@/components/screen';
import { List, ListRow, Note } from '@/design-system';
import type { Home } from '@/models';

import { HomeFields } from './home-fields';
import { TimeZoneField, TimeZoneRow } from './time-zone-row';
import { useEditHomeController } from './use-edit-home-controller';

function OwnerHomeDetails({ home }: { home: Home }) {
  const { t } = useTranslation();
  const { control, submitForm, deletion } = useEditHomeController(home);

  return (
    <Screen
      title={t('homes.details.title')}
      footer={<FormSubmit control={control} label={t('common.save')} onPress={submitForm} />}
    >
      <HomeFields control={control} radiusM={home.radiusM} />
      <List>
        <TimeZoneField control={control} />
        <ListRow
          icon={Trash}
          tone="danger"
          title={t('homes.delete.action')}
          hasChevron={false}
          onPress={deletion.openDialog}
        />
      </List>
      <ConfirmDialog
        {...deletion.dialogProps}
        isDestructive
        title={t('homes.delete.title', { name: home.name })}
        message={t('homes.delete.message')}
        confirmLabel={t('homes.delete.confirm')}
      />
      <FormNavigation control={control} />
    </Screen>
  );
}

function MemberHomeDetails({ home }: { home: Home }) {
  const { t } = useTranslation();

  return (
    <Screen title={t('homes.details.title')}>
      <Note icon={Lock} text={t('homes.details.ownerOnly')} />
      <List>
        <ListRow icon={House} title={t('homes.name.label')} subtitle={home.name} />
        <ListRow
          icon={MapPin}
          title={t('homes.details.address')}
          subtitle={home.address ?? t('homes.details.noAddress')}
        />
        <ListRow
          icon={LocateFixed}
          title={t('homes.details.area')}
          subtitle={t('homes.details.areaDetail', { radiusM: home.radiusM })}
        />
        <TimeZoneRow timeZone={home.timezone} />
        <LeaveHomeRow home={home} />
      </List>
    </Screen>
  );
}

export function HomeDetailsScreen() {
  const home = useCurrentHome();
  return home.role === 'owner' ? (
    <OwnerHomeDetails home={home} />
  ) : (
    <MemberHomeDetails home={home} />
  );
}
