import { router } from 'expo-router';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import { useTranslation } from 'react-i18next';

import { useCurrentHome } from '@/application/home/current-home';
import { useNow } from '@/application/lifecycle/use-now';
import { useReportsQuery } from '@/application/queries/air-queries';
import { bandTones } from '@/components/air/band-tones';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { formatWeek } from '@/content/format-period';
import { Badge, Button, EmptyState, IconHalo, ListRow, ListSkeleton } from '@/design-system';
import type { WeeklyReport } from '@/models';

import { ComfortThumbnail } from './comfort-bars';
import { SubscriptionGate } from './subscription-gate';

function ReportRow({ report, now }: { report: WeeklyReport; now: Date }) {
  const { t } = useTranslation();
  const { weekStart, band, days } = report;
  const comfort = report.metrics.thermalComfort;

  return (
    <ListRow
      title={formatWeek(weekStart, now)}
      subtitle={comfort && t('reports.comfort.short', { percent: Math.round(comfort.avg) })}
      leading={<ComfortThumbnail days={days} />}
      trailing={<Badge tone={bandTones[band]} label={t(`reports.badges.${band}`)} />}
      onPress={() => router.push(`/reports/${weekStart}`)}
    />
  );
}

function NoReports() {
  const { t } = useTranslation();

  return (
    <EmptyState
      picture={<IconHalo icon={FileChartColumn} tone="info" />}
      title={t('reports.empty.title')}
      message={t('reports.empty.message')}
    >
      <Button
        variant="secondary"
        label={t('reports.empty.action')}
        onPress={() => router.dismissTo('/air')}
      />
    </EmptyState>
  );
}

function ReportList() {
  const { t } = useTranslation();
  const query = useReportsQuery(useCurrentHome().id);
  const now = useNow();

  return (
    <PagedList
      query={query}
      getKey={({ weekStart }) => weekStart}
      renderRow={(report) => <ReportRow report={report} now={now} />}
      emptyState={<NoReports />}
      pageFailureTitle={t('reports.olderFailed')}
    />
  );
}

export function ReportListScreen() {
  const { t } = useTranslation();

  return (
    <SubscriptionGate title={t('reports.listTitle')} skeleton={<ListSkeleton rowCount={4} />}>
      <Screen title={t('reports.listTitle')} isScrollable={false}>
        <ReportList />
      </Screen>
    </SubscriptionGate>
  );
}
