import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useReadingExport } from '@/application/api/use-csv-export';
import { colors, ListRow } from '@/design-system';
import { useIsOffline } from '@/store/connectivity-store';

export function ExportReadingsRow({ deviceId }: { deviceId: string }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { mutate: exportReadings, isPending: isExporting } = useReadingExport(deviceId);
  const idleSubtitle = t(isOffline ? 'measures.export.offline' : 'measures.export.subtitle');

  return (
    <ListRow
      icon={Share}
      title={t('measures.export.title')}
      subtitle={isExporting ? t('measures.export.busy') : idleSubtitle}
      trailing={isExporting && <ActivityIndicator aria-hidden color={colors.textCaption} />}
      hasChevron={false}
      disabled={isOffline || isExporting}
      onPress={exportReadings}
    />
  );
}
