import Bell from 'lucide-react-native/icons/bell';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import Moon from 'lucide-react-native/icons/moon';
import Users from 'lucide-react-native/icons/users';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  isIssue,
  type CheckId,
  type ReadinessCheck,
} from '@/application/readiness/readiness-checks';
import { Badge, Icon, ListRow, tones, type IconComponent } from '@/design-system';

import { describeCheck, getCheckTone } from './readiness-view-model';

const checkIcons: Record<CheckId, IconComponent> = {
  notifications: Bell,
  doNotDisturb: Moon,
  presence: MapPin,
  devices: Wifi,
  contacts: Users,
};

function CheckResult({ check }: { check: ReadinessCheck }) {
  const { t } = useTranslation();
  const { result } = check;
  if (result === 'unknown') return null;
  if (isIssue(result))
    return <Badge tone={getCheckTone(check)} label={t(`readiness.issues.${result}.badge`)} />;

  return (
    <View accessible role="img" aria-label={t('readiness.ready.label')}>
      <Icon icon={Check} color={tones.good.accent} />
    </View>
  );
}

export function CheckRow({ check, isChecking }: { check: ReadinessCheck; isChecking: boolean }) {
  const { t } = useTranslation();

  return (
    <ListRow
      icon={checkIcons[check.id]}
      tone={isIssue(check.result) ? getCheckTone(check) : undefined}
      title={t(`readiness.checks.${check.id}`)}
      subtitle={describeCheck(check, isChecking)}
      trailing={<CheckResult check={check} />}
    />
  );
}
