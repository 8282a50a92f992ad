import type { Readable } from 'node:stream';
import { simpleParser } from 'mailparser';
import type { Database } from '../../../database/connection';
import { disableEmailRule } from '../settings/queries';

const DELIVERY_STATUS_TYPES = ['message/delivery-status', 'message/global-delivery-status'];

/** Reads the per-recipient field groups of an RFC 3464 report, which blank lines separate. */
function hasPermanentFailure(deliveryStatus: string): boolean {
  return deliveryStatus
    .split(/\r?\n\r?\n/)
    .some((fields) => /^Action:[ \t]*failed\b/im.test(fields) && /^Status:[ \t]*5\.\d+\.\d+/im.test(fields));
}

/** Handles a message sent to a user's return path. Delay notices and automatic replies change nothing. */
export async function handleBounceMessage(
  database: Database,
  userId: string,
  message: Buffer | Readable,
): Promise<void> {
  const { attachments } = await simpleParser(message, {
    keepDeliveryStatus: true,
    // These conversions block the event loop on a large body, and no body is read here.
    skipHtmlToText: true,
    skipTextToHtml: true,
    skipTextLinks: true,
    skipImageLinks: true,
  });
  const isBounce = attachments.some(
    ({ contentType, content }) =>
      DELIVERY_STATUS_TYPES.includes(contentType) && hasPermanentFailure(content.toString()),
  );
  if (isBounce) {
    await disableEmailRule(database, userId, 'bounce');
  }
}
