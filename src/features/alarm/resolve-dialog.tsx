import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/confirm-dialog';
import { getThreat } from '@/models/alarm-type';

import type { AlarmController } from './use-alarm-controller';

export function ResolveDialog({
  controller: { alarm, resolution },
}: {
  controller: AlarmController;
}) {
  const { t } = useTranslation();
  if (!alarm) return null;

  return (
    <ConfirmDialog
      {...resolution.dialogProps}
      title={t('alarm.resolve.title')}
      message={t(`alarm.resolve.${getThreat(alarm.type)}`)}
      confirmLabel={t('alarm.resolve.confirm')}
    />
  );
}
