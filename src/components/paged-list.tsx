import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  contentColumnStyle,
  Divider,
  ListSkeleton,
  spacing,
  usePullToRefresh,
} from '@/design-system';

import { InlineFailure } from './inline-failure';
import { QueryContent } from './query-content';

interface PagedListProps<Item> {
  /** Its data is the items of all loaded pages. */
  query: UseInfiniteQueryResult<Item[]>;
  getKey: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactNode;
  pageFailureTitle: string;
  header?: ReactElement;
  footer?: ReactNode;
}

/** A virtualised list that loads its next page at its end. Its `Screen` must not scroll. */
export function PagedList<Item>(props: PagedListProps<Item>) {
  const { query, getKey, renderRow, emptyState, pageFailureTitle, header, footer } = props;
  const { error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const refreshProps = usePullToRefresh(query.refetch);
  const { bottom } = useSafeAreaInsets();

  return (
    <FlatList
      data={query.data}
      keyExtractor={getKey}
      renderItem={({ item }) => (
        <>
          {renderRow(item)}
          <Divider isInset />
        </>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <QueryContent query={query} skeleton={<ListSkeleton rowCount={4} />}>
          {() => emptyState}
        </QueryContent>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <ListSkeleton rowCount={1} />}
          {isFetchNextPageError && (
            <InlineFailure title={pageFailureTitle} query={{ error, refetch: fetchNextPage }} />
          )}
          {footer}
        </>
      }
      ListFooterComponentStyle={styles.footer}
      onEndReached={() => {
        if (hasNextPage && !isFetching && !isFetchNextPageError) void fetchNextPage();
      }}
      refreshControl={<RefreshControl {...refreshProps} />}
      tabIndex={0}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumnStyle, flexGrow: 1, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.md, paddingTop: spacing.md },
});
