import VideoOff from 'lucide-react-native/icons/video-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../i18n/useFormat';
import type { ScreenProps } from '../../navigation/routes';
import { LoadBoundary } from '../../offline/LoadBoundary';
import { usePicture } from '../../offline/usePicture';
import {
  darkTheme,
  EmptyState,
  Header,
  radius,
  Screen,
  Skeleton,
  spacing,
  Text,
  ThemeOverride,
} from '../../ui';
import { VideoPlayback } from './video/VideoPlayback';
import { VideoStatus } from './video/VideoStatus';

export function VideoScreen({ route }: ScreenProps<'Video'>): ReactNode {
  const { t } = useTranslation('devices');
  const { formatDateTime } = useFormat();
  const { picture, ...loadState } = usePicture(route.params.pictureId);

  return (
    <ThemeOverride value={darkTheme}>
      <Screen
        header={<Header title={picture?.cameraName ?? t('video.title')} />}
        isScrollable={picture?.videoState !== 'available'}
      >
        <LoadBoundary
          state={loadState}
          skeleton={<Skeleton borderRadius={radius.card} style={styles.skeleton} />}
        >
          {!picture && (
            <EmptyState
              icon={VideoOff}
              title={t('video.states.missing.title')}
              message={t('video.states.missing.message')}
            />
          )}
          {picture && picture.videoState !== 'available' && (
            <VideoStatus picture={picture} videoState={picture.videoState} />
          )}
          {picture?.videoState === 'available' && (
            <>
              <VideoPlayback pictureId={picture.id} />
              <View style={styles.caption}>
                <Text variant="headline">{formatDateTime(picture.effectiveCapturedAt)}</Text>
                <Text variant="caption" color="textMuted">
                  {t('video.retention')}
                </Text>
              </View>
            </>
          )}
        </LoadBoundary>
      </Screen>
    </ThemeOverride>
  );
}

const styles = StyleSheet.create({
  skeleton: { aspectRatio: 4 / 3, marginTop: spacing.lg },
  caption: { gap: 2, padding: spacing.lg },
});
