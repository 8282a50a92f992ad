import type { Picture } from '@trail-camera/contract/pictures';
import { type ReactNode, type RefObject, useLayoutEffect, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import type { GalleryRefType, SwipeDirection } from 'react-native-zoom-toolkit';
import { PicturePage } from './PicturePage';
import { ZoomGallery } from './ZoomGallery';
import type { Size } from './labelLayout';
import type { ViewerImage } from './useViewerImage';
import { NO_ZOOM } from './zoomedLabels';

type PicturePagerProps = {
  galleryRef: RefObject<GalleryRefType | null>;
  pictures: Picture[];
  currentIndex: number;
  currentImage: ViewerImage;
  maxSize: Size;
  hasBoxes: boolean;
  onSelect: (pictureId: string) => void;
  onTap: () => void;
  onSwipe: (direction: SwipeDirection) => void;
  onZoomChange: (isZoomed: boolean) => void;
};

/** Makes the index-based gallery follow `currentIndex`, which also changes when the list does. */
export function PicturePager({
  galleryRef,
  pictures,
  currentIndex,
  currentImage,
  maxSize,
  hasBoxes,
  onSelect,
  ...handlers
}: PicturePagerProps): ReactNode {
  const zoom = useSharedValue(NO_ZOOM);
  const shownIndexRef = useRef(currentIndex);

  useLayoutEffect(() => {
    if (shownIndexRef.current !== currentIndex) {
      shownIndexRef.current = currentIndex;
      galleryRef.current?.setIndex(currentIndex);
    }
  }, [currentIndex, galleryRef]);

  function handleIndexChange(index: number): void {
    const picture = pictures[index];
    // The gallery also reports the indexes that are set above.
    if (picture && index !== shownIndexRef.current) {
      shownIndexRef.current = index;
      onSelect(picture.id);
    }
  }

  function renderPage(pictureId: string): ReactNode {
    const picture = pictures.find(({ id }) => id === pictureId);
    const current = picture === pictures[currentIndex] ? { zoom, image: currentImage } : null;
    return (
      picture && <PicturePage picture={picture} maxSize={maxSize} hasBoxes={hasBoxes} current={current} />
    );
  }

  return (
    <ZoomGallery
      galleryRef={galleryRef}
      pageIds={pictures.map((picture) => picture.id)}
      initialIndex={currentIndex}
      zoom={zoom}
      renderPage={renderPage}
      handlers={{ ...handlers, onIndexChange: handleIndexChange }}
    />
  );
}
