import type { Correction } from '@trail-camera/contract/pictures';
import { useMemo } from 'react';
import { useAppDispatch } from '../store/hooks';
import { cacheApi } from './cacheEndpoints';
import { mutationQueued } from './queue/mutationQueueSlice';

type PictureActions = {
  /** Shows at once and is queued until the server answers. */
  setFavourite: (pictureId: string, isFavourite: boolean) => void;
  /** Shows at once and is queued until the server answers. */
  correctSpecies: (pictureId: string, correction: Correction) => void;
  /** Needs a connection. Rejects with an `ApiError`. */
  deletePicture: (pictureId: string) => Promise<void>;
};

export function usePictureActions(): PictureActions {
  const dispatch = useAppDispatch();
  return useMemo(
    (): PictureActions => ({
      setFavourite: (pictureId, isFavourite) =>
        dispatch(mutationQueued({ type: 'favourite', pictureId, isFavourite })),
      correctSpecies: (pictureId, correction) =>
        dispatch(mutationQueued({ type: 'correction', pictureId, correction })),
      async deletePicture(pictureId) {
        await dispatch(cacheApi.endpoints.deletePicture.initiate(pictureId, { track: false })).unwrap();
      },
    }),
    [dispatch],
  );
}
