import type { Picture } from '@trail-camera/contract/pictures';
import { type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useFormat } from '../../../i18n/useFormat';
import { PictureImage } from '../../../offline/media/PictureImage';
import { MIN_TOUCH_SIZE, radius, spacing, Touchable, useTheme } from '../../../ui';

const ITEM_WIDTH = 66;
const BORDER_WIDTH = 2;
/** Keeps this many pictures in view before the current one. */
const LEADING_ITEM_COUNT = 2;

type SequenceStripProps = {
  picture: Picture;
  sequence: Picture[];
  onSelect: (pictureId: string) => void;
};

export function SequenceStrip({ picture, sequence, onSelect }: SequenceStripProps): ReactNode {
  const { t } = useTranslation('picture');
  const { colors } = useTheme();
  const { formatTime } = useFormat();
  const listRef = useRef<FlatList<Picture>>(null);
  const currentIndex = sequence.indexOf(picture);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: Math.max(currentIndex - LEADING_ITEM_COUNT, 0) * ITEM_WIDTH });
  }, [currentIndex]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      role="tablist"
      aria-label={t('series.label')}
      data={sequence}
      getItemLayout={(_data, index) => ({ length: ITEM_WIDTH, offset: index * ITEM_WIDTH, index })}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.content}
      renderItem={({ item, index }) => (
        <Touchable
          role="tab"
          aria-selected={index === currentIndex}
          aria-label={t('series.item', {
            number: index + 1,
            total: sequence.length,
            time: formatTime(item.effectiveCapturedAt),
          })}
          onPress={() => onSelect(item.id)}
          style={[styles.item, { borderColor: index === currentIndex ? colors.accent : colors.background }]}
        >
          <PictureImage
            picture={item}
            variant="thumbnail"
            hasRetryButton={false}
            style={[styles.image, index !== currentIndex && styles.dimmed]}
          />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: spacing.lg - BORDER_WIDTH },
  item: {
    width: ITEM_WIDTH,
    height: MIN_TOUCH_SIZE + BORDER_WIDTH,
    borderWidth: BORDER_WIDTH,
    borderRadius: radius.tile,
  },
  image: { flex: 1, borderRadius: radius.tile - BORDER_WIDTH },
  dimmed: { opacity: 0.6 },
});
