import type { Camera } from '@trail-camera/contract/cameras';
import { createNotFoundError } from '../../http/apiError';
import { getLatestPictureViews, type ViewDependencies } from '../pictures';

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
    .where('memberships.userId', '=', userId)
    .orderBy('name');
  const rows = await (cameraId ? query.where('cameras.id', '=', cameraId) : query).execute();
  const latestPictureByCameraId = await getLatestPictureViews(
    dependencies,
    userId,
    'camera',
    rows.map((row) => row.id),
  );
  return rows.map(({ lastReportAt, valuesReportedAt, createdAt, ...camera }) => ({
    ...camera,
    lastReportAt: lastReportAt?.toISOString() ?? null,
    latestPicture: latestPictureByCameraId.get(camera.id) ?? null,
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
