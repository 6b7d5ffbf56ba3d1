import { router } from 'expo-router';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCurrentHome } from '@/application/current-home';
import { useReportsQuery } from '@/application/queries/air-queries';
import { useNow } from '@/application/use-now';
import { InlineFailure } from '@/components/air/inline-failure';
import { bandTones } from '@/components/band-tones';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { formatWeek } from '@/content/format-period';
import {
  Badge,
  Button,
  contentColumnStyle,
  Divider,
  EmptyState,
  IconHalo,
  ListRow,
  ListSkeleton,
  spacing,
  usePullToRefresh,
} from '@/design-system';
import type { WeeklyReport } from '@/models';

import { ComfortThumbnail } from './comfort-bars';
import { SubscriptionGate } from './subscription-gate';

const skeleton = <ListSkeleton rowCount={5} />;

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
  const refreshProps = usePullToRefresh(query.refetch);
  const { bottom } = useSafeAreaInsets();
  const now = useNow();
  const { error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;

  return (
    <FlatList
      data={query.data}
      keyExtractor={({ weekStart }) => weekStart}
      renderItem={({ item }) => (
        <>
          <ReportRow report={item} now={now} />
          <Divider isInset />
        </>
      )}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={skeleton}>
          {() => <NoReports />}
        </QueryContent>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <ListSkeleton rowCount={1} />}
          {isFetchNextPageError && (
            <InlineFailure
              title={t('reports.olderFailed')}
              query={{ error, refetch: fetchNextPage }}
            />
          )}
        </>
      }
      onEndReached={() => {
        if (hasNextPage && !isFetching && !isFetchNextPageError) void fetchNextPage();
      }}
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
    />
  );
}

export function ReportListScreen() {
  const { t } = useTranslation();

  return (
    <SubscriptionGate title={t('reports.listTitle')} skeleton={skeleton}>
      <Screen title={t('reports.listTitle')} isScrollable={false}>
        <ReportList />
      </Screen>
    </SubscriptionGate>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumnStyle, flexGrow: 1, paddingHorizontal: spacing.lg },
});
