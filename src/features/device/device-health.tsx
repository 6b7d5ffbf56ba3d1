import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useNow } from '@/application/lifecycle/use-now';
import { formatDate } from '@/content/format-time';
import { Card, List, ListRow, ProgressBar, spacing, Text } from '@/design-system';
import type { Device } from '@/models';

import { getServiceLife, listHealthRows } from './health-view-model';

function ServiceLifeCard({ device, replaceBy }: { device: Device; replaceBy: string }) {
  const { t } = useTranslation();
  const { title, usedFraction, tone } = getServiceLife(device, replaceBy, useNow());

  return (
    <Card style={styles.card}>
      <Text variant="label">{title}</Text>
      <ProgressBar fraction={usedFraction} tone={tone} label={t('device.life.label')} />
      <View style={styles.dates}>
        <Text variant="caption">
          {t('device.life.installed', { date: formatDate(device.installedAt) })}
        </Text>
        <Text variant="caption">{t('device.life.replaceBy', { date: formatDate(replaceBy) })}</Text>
      </View>
    </Card>
  );
}

export function DeviceHealth({ device }: { device: Device }) {
  const rows = listHealthRows(device, useNow());

  return (
    <>
      <List>
        {rows.map((row) => (
          <ListRow key={row.title} {...row} />
        ))}
      </List>
      {device.replaceBy && <ServiceLifeCard device={device} replaceBy={device.replaceBy} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  dates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
