import { useNavigation } from '@react-navigation/native';
import { pictureFilterSchema } from '@trail-camera/contract/gallery';
import type { Picture } from '@trail-camera/contract/pictures';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { usePictureList } from '../../../offline/usePictureList';
import { Button, ErrorState, List, ListRow, Section, Skeleton, spacing, Text } from '../../../ui';
import { PictureTile } from '../../gallery/PictureTile';
import { useOpenGallery } from '../../gallery/useOpenGallery';

const MAX_PICTURE_COUNT = 8;
const TILE_SIZE = { width: 164, height: 123 };

export function RecentPicturesSection({ locationId }: { locationId: string }): ReactNode {
  const { t } = useTranslation('locations');
  const navigation = useNavigation();
  const { formatDay } = useFormat();
  const openGallery = useOpenGallery();
  const filter = pictureFilterSchema.parse({ locationIds: [locationId] });
  const { pictures, isLoading, error, refresh } = usePictureList(filter);

  function openPicture(picture: Picture): void {
    navigation.navigate('Picture', { pictureId: picture.id, filter });
  }

  function renderContent(): ReactNode {
    if (error) {
      return <ErrorState isCompact error={error} onRetry={refresh} />;
    }
    if (isLoading) {
      return <Skeleton height={TILE_SIZE.height} />;
    }
    if (pictures.length === 0) {
      return (
        <List>
          <ListRow icon={Images} title={t('pictures.empty')} subtitle={t('pictures.emptyMessage')} />
        </List>
      );
    }
    return (
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.tiles}
      >
        {pictures.slice(0, MAX_PICTURE_COUNT).map((picture) => (
          <View key={picture.id} style={styles.tile}>
            <PictureTile picture={picture} onPress={openPicture} />
            <Text aria-hidden variant="small" color="textMuted">
              {formatDay(picture.effectiveCapturedAt)}
            </Text>
          </View>
        ))}
      </ScrollView>
    );
  }

  return (
    <Section
      title={t('pictures.title')}
      accessory={
        pictures.length > 0 && (
          <Button
            label={t('pictures.showAll')}
            variant="plain"
            onPress={() => openGallery(filter)}
            style={styles.showAll}
          />
        )
      }
    >
      {renderContent()}
    </Section>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  tiles: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  tile: { width: TILE_SIZE.width, gap: spacing.xs },
  showAll: { marginVertical: -spacing.md },
});
