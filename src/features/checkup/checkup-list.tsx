import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { COMMAND_TIMEOUT_MS } from '@/application/device/use-device-commands';
import { useKeepAwake } from '@/application/interaction/use-keep-awake';
import { useCountdown } from '@/application/lifecycle/use-countdown';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { Badge, List, ListRow, sizes } from '@/design-system';

import type { CheckupRow } from './checkup-view-model';

function DeviceRow({ row, isLink }: { row: CheckupRow; isLink?: boolean }) {
  const { device, title, detail, badge } = row;
  const tone = badge?.tone ?? 'neutral';

  return (
    <ListRow
      leading={<DeviceIllustration model={device.model} size={sizes.iconDisc} tone={tone} />}
      title={title}
      subtitle={detail}
      trailing={badge && <Badge {...badge} />}
      hasChevron={false}
      onPress={isLink ? () => router.push(`/devices/${device.id}`) : undefined}
    />
  );
}

function TestingRow({ row }: { row: CheckupRow }) {
  const { t } = useTranslation();
  const { remainingSeconds: seconds } = useCountdown(COMMAND_TIMEOUT_MS);
  useKeepAwake();

  return <DeviceRow row={{ ...row, detail: t('device.test.waiting', { seconds }) }} />;
}

export function CheckupList({ rows, hasLinks }: { rows: CheckupRow[]; hasLinks: boolean }) {
  return (
    <List>
      {rows.map((row) =>
        row.isTesting ? (
          <TestingRow key={row.device.id} row={row} />
        ) : (
          <DeviceRow key={row.device.id} row={row} isLink={hasLinks} />
        ),
      )}
    </List>
  );
}
