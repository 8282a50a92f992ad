import type { DeviceMessage } from '../../adapters/deviceGateway/deviceProtocol';
import type { Database } from '../../database/connection';
import { hashToken } from '../../security/tokens';

export type ReceivedMessage = DeviceMessage & { cameraId: string; receivedAt: Date };

/** Resolves to false if an earlier message of the camera has claimed `key`. */
export async function claimMessageKey(
  transaction: Database,
  { cameraId, receivedAt }: ReceivedMessage,
  key: string,
): Promise<boolean> {
  const insertedRow = await transaction
    .insertInto('deviceMessages')
    .values({ cameraId, messageKey: hashToken(key), receivedAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('cameraId')
    .executeTakeFirst();
  return insertedRow !== undefined;
}
