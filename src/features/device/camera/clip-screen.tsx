import { useQuery } from '@tanstack/react-query';
import { useIsFocused, useLocalSearchParams } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useApi } from '@/application/api/use-api';
import { useEventQuery } from '@/application/queries/event-queries';
import { useServices } from '@/application/services';
import { DeviceIllustration } from '@/components/illustrations/device-illustration';
import { QueryContent } from '@/components/query-content';
import { Screen } from '@/components/screen';
import { ScreenIntro } from '@/components/screen-intro';
import { Banner, Card, colors, ListRow, Note, radii, sizes } from '@/design-system';

import { formatClipTime } from './clip-row';

function ClipPlayback({ eventId, onRetry }: { eventId: string; onRetry: () => void }) {
  const { t } = useTranslation();
  const api = useApi();
  const { ClipPlayer } = useServices();
  const [hasFailed, setHasFailed] = useState(false);
  // The clip's sound must not play under another screen, such as an alarm.
  const isFocused = useIsFocused();
  // The URL expires, so each playback requests its own. A refetch would restart the video.
  const clipQuery = useQuery({
    queryKey: ['clip', eventId, useId()],
    queryFn: () => api.sendRequest('GET /v1/events/{eventId}/clip', { path: { eventId } }),
    staleTime: 'static',
    gcTime: 0,
  });

  if (hasFailed) {
    return (
      <Banner
        tone="warning"
        icon={VideoOff}
        title={t('camera.player.failed')}
        message={t('camera.player.playbackError')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }

  return (
    <QueryContent query={clipQuery} skeleton={<View style={styles.player} />}>
      {({ clipUrl }) => (
        <View style={styles.player}>
          {isFocused && <ClipPlayer url={clipUrl} onError={() => setHasFailed(true)} />}
        </View>
      )}
    </QueryContent>
  );
}

export function ClipScreen() {
  const { t } = useTranslation();
  const { eventId } = useLocalSearchParams<{ eventId: string }>();
  const { data: event } = useEventQuery(eventId);
  const [retryCount, setRetryCount] = useState(0);

  return (
    <Screen title={t('camera.player.title')}>
      <ClipPlayback
        key={retryCount}
        eventId={eventId}
        onRetry={() => setRetryCount(retryCount + 1)}
      />
      {event && (
        <>
          <ScreenIntro title={t('camera.motion')} message={formatClipTime(event)} />
          <Card holdsRow>
            <ListRow
              leading={<DeviceIllustration model="camera" size={sizes.field} tone="neutral" />}
              title={event.deviceName}
              subtitle={event.room}
            />
          </Card>
          <Note icon={Lock} text={t('camera.player.readOnly')} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radii.panel,
    backgroundColor: colors.raised,
  },
});
