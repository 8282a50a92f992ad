import type { LegendListRef } from '@legendapp/list/react-native';
import { AnimatedLegendList } from '@legendapp/list/reanimated';
import { useScrollToTop } from '@react-navigation/native';
import type { Picture } from '@trail-camera/contract/pictures';
import { useEffect, useEffectEvent, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LinearTransition } from 'react-native-reanimated';
import type { PictureList } from '../../../offline/usePictureList';
import { toggleValue, useRefreshControl } from '../../../ui';
import { PictureTile } from '../PictureTile';
import type { Selection } from '../selection/useSelection';
import { DayHeader } from './DayHeader';
import { EmptyCountRow } from './EmptyCountRow';
import { GridFooter } from './GridFooter';
import { NewPicturesButton } from './NewPicturesButton';
import { areItemsEqual, buildGalleryItems, type GalleryItem } from './galleryItems';
import { CELL_PADDING, COLUMN_COUNT, getItemHeights } from './gridLayout';
import { useHeldArrivals } from './useHeldArrivals';

/** Up to this scroll offset the user counts as watching the top, where arrivals appear at once. */
const TOP_OFFSET = 24;

/** Tiles slide aside for an arrival and close up after a deletion. Reanimated skips it under reduced motion. */
const ITEM_TRANSITION = LinearTransition.duration(250);

type Props = {
  list: PictureList;
  selection: Selection;
  stacksSequences: boolean;
  hidesEmptyPictures: boolean;
  lastVisitMs: number;
  /** Day headers are relative to it. */
  todayStartMs: number;
  onOpenPicture: (picture: Picture) => void;
};

export function GalleryGrid({
  list,
  selection,
  stacksSequences,
  hidesEmptyPictures,
  lastVisitMs,
  todayStartMs,
  onOpenPicture,
}: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const itemHeights = useMemo(() => getItemHeights({ width, fontScale }), [width, fontScale]);
  const listRef = useRef<LegendListRef>(null);
  const [isAtTop, setIsAtTop] = useState(true);
  const refreshControl = useRefreshControl(list.refresh);
  const [expandedDayStartsMs, setExpandedDayStartsMs] = useState<number[]>([]);
  const { selectedIds, toggleSelection } = selection;
  const isSelecting = selectedIds.size > 0;
  const { shownPictures, heldCount } = useHeldArrivals(list, !isAtTop || isSelecting);
  useScrollToTop(listRef);

  const { hasMore } = list;
  const items = useMemo(
    () =>
      buildGalleryItems(shownPictures, {
        stacksSequences,
        hidesEmptyPictures,
        expandedDayStartsMs,
        lastVisitMs,
        hasMore,
      }),
    [shownPictures, stacksSequences, hidesEmptyPictures, expandedDayStartsMs, lastVisitMs, hasMore],
  );
  const extraData = useMemo(
    () => ({ selectedIds, todayStartMs, itemHeights, onOpenPicture }),
    [selectedIds, todayStartMs, itemHeights, onOpenPicture],
  );

  // A page of hidden or stacked pictures may add no height, and the list reports its end only once.
  const loadMoreNearEnd = useEffectEvent(() => listRef.current?.getState().isNearEnd && list.loadMore());
  useEffect(() => void loadMoreNearEnd(), [list.pictures.length]);

  function renderItem({ item }: { item: GalleryItem }): ReactNode {
    switch (item.type) {
      case 'dayHeader':
        return <DayHeader item={item} height={itemHeights.dayHeader} />;
      case 'emptyCount':
        return (
          <EmptyCountRow
            item={item}
            height={itemHeights.emptyCount}
            onToggle={(day) => setExpandedDayStartsMs((days) => toggleValue(days, day))}
          />
        );
      case 'tile':
        return (
          <View style={styles.cell}>
            <PictureTile
              picture={item.picture}
              sequenceLength={item.members.length}
              isNew={item.isNew}
              isSelected={isSelecting ? selectedIds.has(item.picture.id) : undefined}
              onPress={isSelecting ? () => toggleSelection(item.members) : onOpenPicture}
              onLongPress={() => toggleSelection(item.members)}
            />
          </View>
        );
    }
  }

  return (
    <View testID="galleryGrid" style={styles.container}>
      <AnimatedLegendList
        ref={listRef}
        data={items}
        extraData={extraData}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        itemsAreEqual={areItemsEqual}
        getItemType={(item) => item.type}
        numColumns={COLUMN_COUNT}
        overrideItemLayout={(layout, item) => {
          layout.span = item.type === 'tile' ? 1 : COLUMN_COUNT;
        }}
        estimatedItemSize={itemHeights.tile}
        getFixedItemSize={(item) => itemHeights[item.type]}
        itemLayoutAnimation={ITEM_TRANSITION}
        recycleItems
        showImmediately
        maintainVisibleContentPosition={{ data: !isAtTop, size: true }}
        onScroll={(event) => setIsAtTop(event.nativeEvent.contentOffset.y <= TOP_OFFSET)}
        onEndReached={list.loadMore}
        onEndReachedThreshold={2}
        ListFooterComponent={<GridFooter list={list} />}
        refreshControl={refreshControl}
        style={styles.list}
      />
      {heldCount > 0 && !isSelecting && (
        <NewPicturesButton
          count={heldCount}
          onPress={() => void listRef.current?.scrollToOffset({ offset: 0 })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, paddingHorizontal: CELL_PADDING },
  list: { flex: 1 },
  cell: { padding: CELL_PADDING },
});
