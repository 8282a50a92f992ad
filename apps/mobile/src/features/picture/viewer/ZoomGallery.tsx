import { createContext, memo, type ReactNode, type RefObject, use, useLayoutEffect, useRef } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { Gallery, type GalleryRefType, type SwipeDirection } from 'react-native-zoom-toolkit';
import { shallowEqual } from 'react-redux';
import { spacing } from '../../../ui';
import type { Zoom } from './zoomedLabels';

const MAX_ZOOM_SCALE = 4;
const MOUNTED_PAGE_COUNT = 3;

type GalleryHandlers = {
  onIndexChange: (index: number) => void;
  onTap: () => void;
  onSwipe: (direction: SwipeDirection) => void;
  onZoomChange: (isZoomed: boolean) => void;
};

type FixedProps = {
  galleryRef: RefObject<GalleryRefType | null>;
  pageIds: string[];
  initialIndex: number;
  /** Receives the zoom of the page in view. */
  zoom: SharedValue<Zoom>;
};

type PageRenderer = (pageId: string) => ReactNode;

const PageRendererContext = createContext<PageRenderer>(() => null);

function Page({ pageId }: { pageId: string }): ReactNode {
  return use(PageRendererContext)(pageId);
}

const MemoizedGallery = memo(
  function MemoizedGallery({
    galleryRef,
    pageIds,
    initialIndex,
    zoom,
    handlersRef,
  }: FixedProps & { handlersRef: RefObject<GalleryHandlers> }): ReactNode {
    return (
      <Gallery
        ref={galleryRef}
        data={pageIds}
        keyExtractor={(pageId) => pageId}
        renderItem={(pageId) => <Page pageId={pageId} />}
        initialIndex={initialIndex}
        windowSize={MOUNTED_PAGE_COUNT}
        maxScale={MAX_ZOOM_SCALE}
        gap={spacing.lg}
        tapOnEdgeToItem={false}
        onUpdate={({ scale, translateX, translateY }) => {
          'worklet';
          zoom.set({ scale, translateX, translateY });
        }}
        onIndexChange={(index) => handlersRef.current.onIndexChange(index)}
        onTap={() => handlersRef.current.onTap()}
        onSwipe={(direction) => handlersRef.current.onSwipe(direction)}
        onZoomBegin={() => handlersRef.current.onZoomChange(true)}
        onZoomEnd={() => handlersRef.current.onZoomChange(false)}
      />
    );
  },
  (previous, next) => shallowEqual(previous.pageIds, next.pageIds),
);

/**
 * The `Gallery` of react-native-zoom-toolkit 5.1 resets its zoom whenever it renders. Here it renders only
 * when `pageIds` change: pages get their content through a context, and handlers are read from a ref.
 */
export function ZoomGallery({
  renderPage,
  handlers,
  ...fixedProps
}: FixedProps & { renderPage: PageRenderer; handlers: GalleryHandlers }): ReactNode {
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  return (
    <PageRendererContext value={renderPage}>
      <MemoizedGallery {...fixedProps} handlersRef={handlersRef} />
    </PageRendererContext>
  );
}
