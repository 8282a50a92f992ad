import type { Picture } from '@trail-camera/contract/pictures';
import { useImageUri } from '../../../offline/media/useImageUri';

export type ViewerImage = ReturnType<typeof useImageUri> & { isHd: boolean };

/**
 * Loads the file that the viewer shows. An original can have 15 MB, so it is downloaded only for full
 * screen, or if someone has requested it from an own camera.
 */
export function useViewerImage(picture: Picture, isFullScreen: boolean): ViewerImage {
  const isHd = picture.files.hd !== null && (isFullScreen || picture.source === 'device');
  return { ...useImageUri(picture, isHd ? 'hd' : 'preview'), isHd };
}
