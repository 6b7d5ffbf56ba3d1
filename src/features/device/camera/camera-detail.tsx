import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { FlatList, RefreshControl, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useEventsQuery } from '@/application/queries/event-queries';
import { InlineFailure } from '@/components/air/inline-failure';
import type { RoutedDevice } from '@/components/device-route';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { QueryContent } from '@/components/query-content';
import {
  contentColumnStyle,
  Divider,
  EmptyState,
  IconHalo,
  ListSkeleton,
  Section,
  spacing,
  StatusPanel,
  usePullToRefresh,
} from '@/design-system';

import { ClipRow } from './clip-row';
import { DeviceFacts } from '../device-facts';
import { DeviceFrame } from '../device-frame';
import { useOwnerMenu } from '../owner-actions';

function CameraHeader() {
  const { t } = useTranslation();

  return (
    <>
      <StatusPanel
        {...t('camera.notice', { returnObjects: true })}
        tone="neutral"
        graphic={<DeviceIllustration model="camera" size={96} tone="neutral" />}
      />
      <Section title={t('camera.clips')} />
      <Divider />
    </>
  );
}

const InsetDivider = () => <Divider isInset />;

export function CameraDetail({ device, isOwner }: RoutedDevice) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const menu = useOwnerMenu();
  const query = useEventsQuery(device.homeId, { deviceId: device.id, type: 'camMotion' });
  const { error, hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
  const refreshProps = usePullToRefresh(query.refetch);

  const emptyList = (
    <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
      {() => (
        <EmptyState
          {...t('camera.empty', { returnObjects: true })}
          picture={<IconHalo icon={VideoOff} tone="neutral" />}
        />
      )}
    </QueryContent>
  );
  const footer = (
    <>
      <Divider />
      {isFetchNextPageError && (
        <InlineFailure title={t('camera.pageFailed')} query={{ error, refetch: fetchNextPage }} />
      )}
      <DeviceFacts device={device} />
    </>
  );

  return (
    <DeviceFrame device={device} menu={isOwner ? menu : undefined} isScrollable={false}>
      <FlatList
        data={query.data}
        renderItem={({ item }) => <ClipRow event={item} />}
        ItemSeparatorComponent={InsetDivider}
        ListHeaderComponent={CameraHeader}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={emptyList}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.footer}
        onEndReached={() => {
          if (hasNextPage && !isFetching) void fetchNextPage();
        }}
        refreshControl={<RefreshControl {...refreshProps} />}
        tabIndex={0}
        contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
      />
    </DeviceFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumnStyle, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.md },
});
