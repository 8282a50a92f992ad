import type { Database } from '../../database/connection';
import type { PictureRow } from './queries';

type Candidate = Pick<PictureRow, 'cameraId' | 'contentHash' | 'source' | 'messageId' | 'reportedCapturedAt'>;

/**
 * Returns the id of an earlier copy of `candidate`. A live picture needs more than equal bytes, because a
 * camera without a time stamp can take the same black frame twice.
 */
export async function findDuplicateId(database: Database, candidate: Candidate): Promise<string | undefined> {
  const sameBytes = database
    .selectFrom('pictures')
    .select('id')
    .where('cameraId', '=', candidate.cameraId)
    .where('contentHash', '=', candidate.contentHash)
    .limit(1);
  // In SQL, null equals nothing: two pictures without a message id or a capture time stay distinct.
  const sameDelivery = sameBytes.where((expression) =>
    expression.or([
      expression('messageId', '=', candidate.messageId),
      expression('reportedCapturedAt', '=', candidate.reportedCapturedAt),
    ]),
  );
  const duplicate = await (candidate.source === 'import' ? sameBytes : sameDelivery).executeTakeFirst();
  return duplicate?.id;
}
