import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import type { ClipPlayerProps } from '@/application/services/clip-player';

export function ExpoClipPlayer({ url, onError }: ClipPlayerProps) {
  const player = useVideoPlayer(url);

  useEffect(() => {
    player.play();
  }, [player]);

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });

  return <VideoView player={player} style={styles.video} />;
}

const styles = StyleSheet.create({
  video: { width: '100%', height: '100%' },
});
