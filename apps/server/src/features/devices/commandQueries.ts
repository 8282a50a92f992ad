import type { Selectable } from 'kysely';
import { Duration } from 'luxon';
import type { CameraRequest } from '../../adapters/deviceGateway/deviceProtocol';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { findPicture, type PictureRow } from '../pictures';

export type CommandRow = Selectable<Tables['deviceCommands']>;
export type CommandType = CommandRow['type'];

export const OPEN_STATES: CommandRow['state'][] = ['queued', 'sent'];

const TIMEOUT_BY_TYPE: Record<CommandType, Duration> = {
  applySettings: Duration.fromObject({ hours: 24 }),
  requestHd: Duration.fromObject({ minutes: 10 }),
  requestVideo: Duration.fromObject({ minutes: 60 }),
};

type NewCommand = {
  cameraId: string;
  pictureId?: string;
  previewPixelCount?: number;
  parameters: CameraRequest;
};

/** Returns the command's id. Its timeout runs from `now`, also while it waits for an earlier command. */
export async function queueCommand(transaction: Database, command: NewCommand, now: Date): Promise<string> {
  const { type } = command.parameters;
  const expiresAt = new Date(now.getTime() + TIMEOUT_BY_TYPE[type].toMillis());
  const { id } = await transaction
    .insertInto('deviceCommands')
    .values({ ...command, type, state: 'queued', expiresAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findCommand(database: Database, commandId: string): Promise<CommandRow | undefined> {
  return database.selectFrom('deviceCommands').selectAll().where('id', '=', commandId).executeTakeFirst();
}

/** Resolves to undefined if the picture was deleted after the request. */
export async function findRequestedPicture(
  database: Database,
  { pictureId }: CommandRow,
): Promise<PictureRow | undefined> {
  return pictureId ? findPicture(database, pictureId) : undefined;
}

/** A reply answers the command that `requestId` names, or else the last one of its type that was sent. */
export async function findAnsweredCommand(
  database: Database,
  cameraId: string,
  type: CommandType,
  requestId: string | null | undefined,
): Promise<CommandRow | undefined> {
  const query = database
    .selectFrom('deviceCommands')
    .selectAll()
    .where('cameraId', '=', cameraId)
    .where('type', '=', type);
  const command = await (
    requestId
      ? query.where('id', '=', requestId)
      : query
          .where('state', 'in', ['sent', 'timedOut', 'answered'])
          .orderBy('sequenceNumber', 'desc')
          .limit(1)
  ).executeTakeFirst();
  return command?.state === 'answered' ? undefined : command;
}
