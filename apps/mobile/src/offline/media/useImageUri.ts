import type { Picture } from '@trail-camera/contract/pictures';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useAppDispatch, useStoreDependencies } from '../../store/hooks';
import { useIsOnline } from '../useIsOnline';
import { findImage, getFileName, type ImageVariant } from './MediaStore';
import { loadImage } from './loadImage';

type ImageState = {
  /** A local URI; null while the file is downloading or does not exist yet. */
  uri: string | null;
  hasFailed: boolean;
  retry: () => void;
};

/** Downloads the image once. A failed download is repeated when the connection returns. */
export function useImageUri(picture: Picture, variant: ImageVariant): ImageState {
  const dispatch = useAppDispatch();
  const { mediaStore } = useStoreDependencies();
  const isOnline = useIsOnline();
  const image = useMemo(() => findImage(picture, variant), [picture, variant]);
  const storedUri = useMemo(() => mediaStore.findUri(image), [mediaStore, image]);
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState<{ fileName: string; attempt: string; uri: string | null }>();

  const fileName = image && getFileName(image);
  const attempt = `${fileName} ${retryCount} ${isOnline}`;
  const uri = storedUri ?? (outcome?.fileName === fileName ? outcome.uri : null);

  // A renewed URL names the same file, so it must not restart the download.
  const download = useEffectEvent(() => (image ? dispatch(loadImage(image)).catch(() => null) : null));
  useEffect(() => {
    let isCurrent = true;
    if (fileName && !uri) {
      void download()?.then((loadedUri) => isCurrent && setOutcome({ fileName, attempt, uri: loadedUri }));
    }
    return () => {
      isCurrent = false;
    };
  }, [fileName, attempt, uri]);

  return {
    uri,
    hasFailed: !uri && outcome?.attempt === attempt,
    retry: () => setRetryCount((count) => count + 1),
  };
}
