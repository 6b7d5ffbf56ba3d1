import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { RefreshControl, SectionList, StyleSheet, View } from 'react-native';

import { useNow } from '@/application/lifecycle/use-now';
import { EventRow } from '@/components/events/event-row';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import {
  Button,
  contentColumnStyle,
  Divider,
  IconButton,
  ListSkeleton,
  spacing,
  Text,
  usePullToRefresh,
} from '@/design-system';

import { HistoryFilters } from './history-filters';
import { groupEventsByDay } from './history-view-model';
import { NoAlerts } from './no-alerts';
import { useHistoryController } from './use-history-controller';

const DAY_HEADING_INTERVAL_MS = 60_000;

function RowSeparator() {
  return <Divider isInset />;
}

export function HistoryScreen() {
  const { t } = useTranslation();
  const { devices, filter, isFiltered, eventsQuery, eventExport, setFilter } =
    useHistoryController();
  const {
    data: events,
    hasNextPage,
    isFetchingNextPage,
    isFetchNextPageError,
    fetchNextPage,
  } = eventsQuery;
  const now = useNow(DAY_HEADING_INTERVAL_MS);
  const refreshProps = usePullToRefresh(eventsQuery.refetch);

  function loadNextPage() {
    if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
  }

  const exportButton = (
    <IconButton
      icon={Share}
      label={t('history.export')}
      isBusy={eventExport.isPending}
      onPress={eventExport.mutate}
    />
  );

  return (
    <Screen exit="none" title={t('history.title')} action={exportButton} isScrollable={false}>
      <SectionList
        testID="history-list"
        sections={groupEventsByDay(events ?? [], now)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <EventRow event={item} />}
        renderSectionHeader={({ section }) => (
          <View style={styles.dayHeader}>
            <Text role="heading" variant="captionStrong">
              {section.title}
            </Text>
            <Divider />
          </View>
        )}
        renderSectionFooter={() => (
          <View style={styles.dayFooter}>
            <Divider />
          </View>
        )}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <HistoryFilters devices={devices} filter={filter} onChange={setFilter} />
        }
        ListEmptyComponent={
          <QueryContent query={eventsQuery} skeleton={<ListSkeleton rowCount={6} />}>
            {() => <NoAlerts isFiltered={isFiltered} onClearFilters={() => setFilter({})} />}
          </QueryContent>
        }
        ListFooterComponent={
          hasNextPage ? (
            <Button
              variant="plain"
              label={t('history.loadOlder')}
              isBusy={isFetchingNextPage}
              onPress={loadNextPage}
            />
          ) : null
        }
        onEndReached={isFetchNextPageError ? undefined : loadNextPage}
        initialNumToRender={20}
        stickySectionHeadersEnabled={false}
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    ...contentColumnStyle,
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
  },
  dayHeader: { gap: spacing.sm },
  dayFooter: { marginBottom: spacing.lg },
});
