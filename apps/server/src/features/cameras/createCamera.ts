import type { CameraKind, SimType } from '@trail-camera/contract/cameras';
import { publishChange } from '../../changes/publishChange';
import type { Dependencies } from '../../dependencies';
import { createMailbox } from '../mailboxes';

type NewCamera = { locationId: string; name: string; kind: CameraKind; deviceId?: string; simType?: SimType };

/** Returns the new camera's id. */
export function createCamera(
  { database, clock }: Dependencies<'database' | 'clock'>,
  camera: NewCamera,
): Promise<string> {
  return database.transaction().execute(async (transaction) => {
    const { id } = await transaction
      .insertInto('cameras')
      .values({ ...camera, status: camera.kind === 'manual' ? null : 'waiting', createdAt: clock.now() })
      .returning('id')
      .executeTakeFirstOrThrow();
    if (camera.kind === 'foreign') {
      await createMailbox(transaction, id);
    }
    await publishChange(transaction, { locationId: camera.locationId }, { type: 'camera', id });
    return id;
  });
}
