import { useNavigation } from '@react-navigation/native';
import { pictureFilterSchema } from '@trail-camera/contract/gallery';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { LoadBoundary } from '../../../offline/LoadBoundary';
import { usePictureList } from '../../../offline/usePictureList';
import { Button, Card, EmptyState, Section, Skeleton, spacing, Text } from '../../../ui';
import { PictureTile } from '../../gallery/PictureTile';
import { useOpenGallery } from '../../gallery/useOpenGallery';

const MAX_PICTURE_COUNT = 8;
const TILE_WIDTH = 160;

type RecentPicturesProps = {
  filter: { cameraId: string } | { locationIds: string[] };
  emptyMessage: string;
};

export function RecentPictures({ filter: partialFilter, emptyMessage }: RecentPicturesProps): ReactNode {
  const { t } = useTranslation('cameras');
  const navigation = useNavigation();
  const { formatDay } = useFormat();
  const openGallery = useOpenGallery();
  const filter = pictureFilterSchema.parse(partialFilter);
  const { pictures, ...loadState } = usePictureList(filter);

  return (
    <Section
      title={t('detail.recentPictures')}
      accessory={
        pictures.length > 0 && (
          <Button
            variant="plain"
            label={t('detail.showAll')}
            onPress={() => openGallery(filter)}
            style={styles.showAll}
          />
        )
      }
    >
      <LoadBoundary isCompact state={loadState} skeleton={<Skeleton height={(TILE_WIDTH * 3) / 4} />}>
        {pictures.length > 0 ? (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.tiles}
          >
            {pictures.slice(0, MAX_PICTURE_COUNT).map((picture) => (
              <View key={picture.id} style={styles.tile}>
                <PictureTile
                  picture={picture}
                  onPress={() => navigation.navigate('Picture', { pictureId: picture.id, filter })}
                />
                <Text aria-hidden variant="caption" color="textMuted" style={styles.day}>
                  {formatDay(picture.effectiveCapturedAt)}
                </Text>
              </View>
            ))}
          </ScrollView>
        ) : (
          <Card style={styles.emptyCard}>
            <EmptyState isCompact icon={Images} title={t('detail.noPictures')} message={emptyMessage} />
          </Card>
        )}
      </LoadBoundary>
    </Section>
  );
}

const styles = StyleSheet.create({
  showAll: { marginVertical: -14 },
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  tile: { width: TILE_WIDTH },
  day: { paddingTop: spacing.xs, paddingHorizontal: spacing.sm },
  emptyCard: { padding: spacing.xs },
});
