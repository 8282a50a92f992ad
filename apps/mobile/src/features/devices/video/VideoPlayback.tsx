import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import VideoOff from 'lucide-react-native/icons/video-off';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState, ErrorState, Spinner } from '../../../ui';
import { useGetVideoUrlQuery } from '../devicesApi';

function PlaybackFailure({ onRetry }: { onRetry: () => unknown }): ReactNode {
  const { t } = useTranslation(['devices', 'common']);
  return (
    <EmptyState
      icon={VideoOff}
      tone="warning"
      title={t('video.playbackFailed')}
      message={t('video.playbackFailedMessage')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  );
}

function Player({ url, onRetry }: { url: string; onRetry: () => unknown }): ReactNode {
  const player = useVideoPlayer(url, (newPlayer) => {
    // Clips last a few seconds. Sound starts off, because it could disturb game near the user.
    newPlayer.loop = true;
    newPlayer.muted = true;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  useEffect(() => player.play(), [player]);

  if (status === 'error') {
    return <PlaybackFailure onRetry={onRetry} />;
  }
  return <VideoView player={player} nativeControls contentFit="contain" style={styles.video} />;
}

/** Streams the picture's video from a freshly signed URL. */
export function VideoPlayback({ pictureId }: { pictureId: string }): ReactNode {
  const { data: url, error, isFetching, requestId, refetch } = useGetVideoUrlQuery(pictureId);
  if (isFetching) {
    return (
      <View style={styles.loading}>
        <Spinner size="large" />
      </View>
    );
  }
  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  // The key discards the failed player and its last status after a retry.
  return url ? <Player key={requestId} url={url} onRetry={refetch} /> : <PlaybackFailure onRetry={refetch} />;
}

const styles = StyleSheet.create({
  video: { flex: 1, width: '100%', minHeight: 0 },
  loading: { flex: 1, justifyContent: 'center' },
});
