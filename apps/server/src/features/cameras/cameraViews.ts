import type { Camera } from '@trail-camera/contract/cameras';
import { createNotFoundError } from '../../http/apiError';
import { getPictureViewsById, type ViewDependencies } from '../pictures';

/** Returns the cameras at the locations that `userId` is a member of, or only `cameraId`. */
export async function listCameraViews(
  dependencies: ViewDependencies,
  userId: string,
  cameraId?: string,
): Promise<Camera[]> {
  const query = dependencies.database
    .selectFrom('cameras')
    .innerJoin('memberships', 'memberships.locationId', 'cameras.locationId')
    .selectAll('cameras')
    .select(({ selectFrom }) =>
      selectFrom('pictures')
        .select('pictures.id')
        .whereRef('pictures.cameraId', '=', 'cameras.id')
        .orderBy('effectiveCapturedAt', 'desc')
        .limit(1)
        .as('latestPictureId'),
    )
    .where('memberships.userId', '=', userId)
    .orderBy('name');
  const rows = await (cameraId ? query.where('cameras.id', '=', cameraId) : query).execute();
  const pictureById = await getPictureViewsById(
    dependencies,
    userId,
    rows.flatMap((row) => row.latestPictureId ?? []),
  );
  return rows.map(({ latestPictureId, lastReportAt, valuesReportedAt, createdAt, ...camera }) => ({
    ...camera,
    lastReportAt: lastReportAt?.toISOString() ?? null,
    latestPicture: pictureById.get(latestPictureId ?? '') ?? null,
  }));
}

export async function findCameraView(
  dependencies: ViewDependencies,
  userId: string,
  cameraId: string,
): Promise<Camera | undefined> {
  const [camera] = await listCameraViews(dependencies, userId, cameraId);
  return camera;
}

export async function getCameraView(
  dependencies: ViewDependencies,
  userId: string,
  cameraId: string,
): Promise<Camera> {
  const camera = await findCameraView(dependencies, userId, cameraId);
  if (!camera) {
    throw createNotFoundError();
  }
  return camera;
}
