import type { MessageLogEntry } from '@trail-camera/contract/messageLog';
import type { Generated } from 'kysely';

/** What the message log shows of a message's content. */
export type MessageSummary = Pick<
  MessageLogEntry,
  'subject' | 'text' | 'isCameraReport' | 'hasStatusValues' | 'problems'
> & { videoFileNames: string[] };

export type InboundMailTables = {
  mailboxes: { cameraId: string; localPart: string; password: string };
  inboundMessages: {
    id: Generated<string>;
    locationId: string;
    cameraId: string;
    /** The raw message exists in the states `queued`, `processed` and `failed`. */
    state: 'receiving' | 'queued' | 'processed' | 'failed' | 'refused';
    receivedAt: Date;
    sender: string;
    summary: MessageSummary | null;
  };
  messagePictures: { messageId: string; pictureId: string | null; isDuplicate: boolean };
};
