import { router } from 'expo-router';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import { useTranslation } from 'react-i18next';

import { useNow } from '@/application/lifecycle/use-now';
import { useSubscriptionQuery } from '@/application/queries/account-queries';
import { useAirAnalysisQuery, useReportsQuery } from '@/application/queries/air-queries';
import { MeasureChart } from '@/components/air/measure-chart';
import { useDeviceConfidence } from '@/components/air/use-device-confidence';
import { useRefetchOnReading } from '@/components/air/use-refetch-on-reading';
import { InlineFailure } from '@/components/inline-failure';
import { formatWeek } from '@/content/format-period';
import { Card, IconDisc, ListRow, ListSkeleton, Section, Skeleton } from '@/design-system';
import type { Device } from '@/models';

import { ComfortCard } from './comfort-card';
import { MoldCard } from './mold-card';
import { PlusTeaser } from './plus-teaser';

function AnalysisCards({ device }: { device: Device }) {
  const { t } = useTranslation();
  const { data: analysis, error, refetch } = useAirAnalysisQuery(device.id);
  const canSayGood = useDeviceConfidence(device).canSayGood && !error;

  useRefetchOnReading(device, refetch);

  if (!analysis) {
    if (error) return <InlineFailure title={t('air.analysisFailed')} query={{ error, refetch }} />;
    return (
      <>
        <Skeleton height={168} />
        <Skeleton height={124} />
      </>
    );
  }

  return (
    <>
      <MoldCard analysis={analysis} canSayGood={canSayGood} />
      <ComfortCard comfort={analysis.thermalComfort} canSayGood={canSayGood} />
    </>
  );
}

function ReportsLink({ homeId }: { homeId: string }) {
  const { t } = useTranslation();
  const latestReport = useReportsQuery(homeId).data?.[0];
  const now = useNow();

  return (
    <Card holdsRow>
      <ListRow
        title={t('reports.listTitle')}
        subtitle={
          latestReport
            ? t('air.reports.latest', { week: formatWeek(latestReport.weekStart, now) })
            : t('air.reports.schedule')
        }
        leading={<IconDisc icon={FileChartColumn} tone="info" />}
        onPress={() => router.push('/reports')}
      />
    </Card>
  );
}

/** The premium sections for a subscriber, or their teaser. */
export function PlusSections({ device }: { device: Device }) {
  const { t } = useTranslation();
  const query = useSubscriptionQuery();

  if (!query.data) {
    if (query.error) return <InlineFailure title={t('air.teaser.failed')} query={query} />;
    return <ListSkeleton rowCount={3} />;
  }
  if (!query.data.active) return <PlusTeaser discountPct={query.data.discountPct} />;

  return (
    <>
      <AnalysisCards device={device} />
      <Section title={t('measures.chart.periods.week')}>
        <MeasureChart device={device} period="week" />
      </Section>
      <ReportsLink homeId={device.homeId} />
    </>
  );
}
