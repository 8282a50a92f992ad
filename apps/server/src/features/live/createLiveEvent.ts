import type { LiveEvent } from '@trail-camera/contract/liveEvents';
import type { Subject } from '../../changes/publishChange';
import { findCameraView } from '../cameras';
import { findLocationView } from '../locations';
import { findPictureView, type ViewDependencies } from '../pictures';

/** Describes `subject` as `userId` may see it now. */
export async function createLiveEvent(
  dependencies: ViewDependencies,
  userId: string,
  subject: Exclude<Subject, { type: 'session' }>,
): Promise<LiveEvent> {
  switch (subject.type) {
    case 'picture': {
      const picture = await findPictureView(dependencies, userId, subject.id);
      return picture
        ? { type: 'picture.upserted', picture }
        : { type: 'picture.deleted', pictureId: subject.id };
    }
    case 'camera': {
      const camera = await findCameraView(dependencies, userId, subject.id);
      return camera ? { type: 'camera.upserted', camera } : { type: 'camera.deleted', cameraId: subject.id };
    }
    case 'location': {
      const location = await findLocationView(dependencies, userId, subject.id);
      return location
        ? { type: 'location.upserted', location }
        : { type: 'location.deleted', locationId: subject.id };
    }
    case 'resource':
      return { type: 'resource.changed', resource: subject.resource };
  }
}
