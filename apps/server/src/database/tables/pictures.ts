import type { AnalysisState, Box } from '@trail-camera/contract/detections';
import type { HdState, PictureSource, VideoState } from '@trail-camera/contract/pictures';
import type { ColumnType, Generated } from 'kysely';

type PictureSortKey = { pictureId: string; locationId: string; cameraId: string; effectiveCapturedAt: Date };

export type PicturesTables = {
  pictures: {
    id: string;
    locationId: string;
    cameraId: string;
    source: PictureSource;
    messageId: string | null;
    fileName: string;
    contentHash: string;
    /** Null if the camera stated no capture time. */
    reportedCapturedAt: Date | null;
    effectiveCapturedAt: Date;
    receivedAt: Date;
    width: number;
    height: number;
    isNight: boolean | null;
    /** Repeats the `empty` row of `pictureSpecies` for the partial indexes. */
    isEmpty: Generated<boolean>;
    temperatureC: number | null;
    analysisState: Generated<AnalysisState>;
    /** Every person at any detector score, for blurring. Written as JSON text: `pg` would send an SQL array. */
    personBoxes: ColumnType<Box[], string | undefined, string>;
    /** The image as it first arrived. Equals `hdKey`, except for an own camera's small first image. */
    originalKey: string;
    previewKey: string | null;
    thumbnailKey: string | null;
    thumbnailVersion: string | null;
    hdKey: string | null;
    hdState: HdState;
    videoKey: string | null;
    videoState: Generated<VideoState>;
    videoStoredAt: Date | null;
  };
  detections: {
    id: Generated<string>;
    pictureId: string;
    speciesCode: string;
    modelSpeciesCode: string | null;
    confidence: number | null;
    box: Box | null;
    isCorrected: Generated<boolean>;
    correctedBy: string | null;
  };
  pictureSpecies: PictureSortKey & { speciesCode: string };
  favourites: PictureSortKey & { userId: string };
  /** `userId` is the recipient. */
  pictureShares: PictureSortKey & { userId: string; senderId: string; note: string | null };
  favouriteSpecies: PictureSortKey & { userId: string; speciesCode: string };
  shareSpecies: PictureSortKey & { userId: string; speciesCode: string };
  /** A row without `cameraId` and `capturedAt` outdates every summary of its location. */
  activityChanges: { locationId: string; cameraId: string | null; capturedAt: Date | null };
};
