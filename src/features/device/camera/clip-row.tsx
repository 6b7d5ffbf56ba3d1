import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '@/content/format-text';
import { formatDate, formatDuration, formatTime } from '@/content/format-time';
import { IconDisc, ListRow, Text } from '@/design-system';
import type { DeviceEvent } from '@/models';

export function formatClipTime({ startedAt }: DeviceEvent): string {
  return joinDetails(formatDate(startedAt), formatTime(startedAt));
}

export function ClipRow({ event }: { event: DeviceEvent }) {
  const { t } = useTranslation();
  const { id, clipDurationSeconds } = event;

  if (clipDurationSeconds === undefined) {
    return (
      <ListRow
        leading={<IconDisc icon={VideoOff} tone="neutral" />}
        title={t('camera.motion')}
        subtitle={joinDetails(formatClipTime(event), t('camera.noClip'))}
      />
    );
  }

  return (
    <ListRow
      leading={<IconDisc icon={Play} tone="info" />}
      title={t('camera.motion')}
      subtitle={formatClipTime(event)}
      trailing={<Text variant="caption">{formatDuration(clipDurationSeconds)}</Text>}
      onPress={() => router.push(`/clips/${id}`)}
    />
  );
}
