import type { Picture } from '@trail-camera/contract/pictures';
import { type ReactNode, type RefObject, useCallback, useLayoutEffect, useRef } from 'react';
import {
  Gallery,
  type GalleryRefType,
  type SwipeDirection,
  useTransformationState,
} from 'react-native-zoom-toolkit';
import { spacing } from '../../../ui';
import type { Size } from './labelLayout';
import { PicturePage } from './PicturePage';

const MAX_ZOOM_SCALE = 5;
const MOUNTED_PAGE_COUNT = 3;

interface PicturePagerProps {
  galleryRef: RefObject<GalleryRefType | null>;
  pictures: Picture[];
  currentIndex: number;
  currentUri: string | null;
  maxSize: Size;
  hasBoxes: boolean;
  onSelect: (pictureId: string) => void;
  onTap: () => void;
  onSwipe: (direction: SwipeDirection) => void;
  /** Must be stable: the gallery keeps the function of its first render. */
  onZoomChange: (isZoomed: boolean) => void;
}

/** Makes the index-based gallery follow `currentIndex`, which also changes when the list does. */
export function PicturePager(props: PicturePagerProps): ReactNode {
  const {
    galleryRef,
    pictures,
    currentIndex,
    currentUri,
    maxSize,
    hasBoxes,
    onSelect,
    onTap,
    onSwipe,
    onZoomChange,
  } = props;
  const { onUpdate, state } = useTransformationState('common');
  const shownIndexRef = useRef(currentIndex);
  const latestRef = useRef({ pictures, onSelect });

  useLayoutEffect(() => {
    latestRef.current = { pictures, onSelect };
  });

  useLayoutEffect(() => {
    if (shownIndexRef.current !== currentIndex) {
      shownIndexRef.current = currentIndex;
      galleryRef.current?.setIndex(currentIndex);
    }
  }, [currentIndex, galleryRef]);

  // The gallery keeps the callback of its first render, and also reports the indexes that are set above.
  const handleIndexChange = useCallback((index: number) => {
    const picture = latestRef.current.pictures[index];
    if (picture && index !== shownIndexRef.current) {
      shownIndexRef.current = index;
      latestRef.current.onSelect(picture.id);
    }
  }, []);

  return (
    <Gallery
      ref={galleryRef}
      data={pictures}
      keyExtractor={(picture) => picture.id}
      renderItem={(picture, index) => (
        <PicturePage
          picture={picture}
          maxSize={maxSize}
          hasBoxes={hasBoxes}
          current={index === currentIndex ? { zoomScale: state.scale, uri: currentUri } : null}
        />
      )}
      initialIndex={currentIndex}
      windowSize={MOUNTED_PAGE_COUNT}
      maxScale={MAX_ZOOM_SCALE}
      gap={spacing.lg}
      tapOnEdgeToItem={false}
      onIndexChange={handleIndexChange}
      onUpdate={onUpdate}
      onTap={onTap}
      onSwipe={onSwipe}
      onZoomBegin={() => onZoomChange(true)}
      onZoomEnd={() => onZoomChange(false)}
    />
  );
}
