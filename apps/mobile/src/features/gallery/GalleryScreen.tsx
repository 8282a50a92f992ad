import { useNavigation } from '@react-navigation/native';
import type { Picture } from '@trail-camera/contract/pictures';
import { EMPTY_SPECIES_CODE } from '@trail-camera/contract/species';
import { useCallback, type ReactNode } from 'react';
import { getFilterKey } from '../../offline/filterKey';
import { usePictureList } from '../../offline/usePictureList';
import { Screen } from '../../ui';
import { SyncBanner } from '../pendingChanges/SyncBanner';
import { GalleryEmptyState } from './GalleryEmptyState';
import { GalleryHeader } from './GalleryHeader';
import { useGalleryFilter } from './filter/useGalleryFilter';
import { GalleryGrid } from './grid/GalleryGrid';
import { GallerySkeleton } from './grid/GallerySkeleton';
import { SelectionBar } from './selection/SelectionBar';
import { useSelection } from './selection/useSelection';
import { useLastVisitMs } from './useLastVisitMs';
import { useTodayStartMs } from './useTodayStartMs';
import { useViewOptions } from './useViewOptions';

export function GalleryScreen(): ReactNode {
  const navigation = useNavigation();
  const { pictureFilter, isFiltered, resetFilter } = useGalleryFilter();
  const list = usePictureList(pictureFilter);
  const selection = useSelection(list.pictures);
  const [{ stacksSequences, hidesEmptyPictures }] = useViewOptions();
  const lastVisitMs = useLastVisitMs(list.pictures, isFiltered);
  const todayStartMs = useTodayStartMs();
  const hasPictures = list.pictures.length > 0;

  const openPicture = useCallback(
    (picture: Picture) => navigation.navigate('Picture', { pictureId: picture.id, filter: pictureFilter }),
    [navigation, pictureFilter],
  );

  return (
    <Screen
      isScrollable={!hasPictures && !list.isLoading}
      onRefresh={list.refresh}
      header={
        <>
          <GalleryHeader selection={selection} />
          <SyncBanner />
        </>
      }
    >
      {list.isLoading && <GallerySkeleton />}
      {!list.isLoading && !hasPictures && (
        <GalleryEmptyState list={list} isFiltered={isFiltered} onResetFilter={resetFilter} />
      )}
      {hasPictures && (
        <GalleryGrid
          key={getFilterKey(pictureFilter)}
          list={list}
          selection={selection}
          stacksSequences={stacksSequences}
          hidesEmptyPictures={hidesEmptyPictures && !pictureFilter.speciesCodes.includes(EMPTY_SPECIES_CODE)}
          lastVisitMs={lastVisitMs}
          todayStartMs={todayStartMs}
          onOpenPicture={openPicture}
        />
      )}
      {selection.selectedIds.size > 0 && <SelectionBar selection={selection} />}
    </Screen>
  );
}
