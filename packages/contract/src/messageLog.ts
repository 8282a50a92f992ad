import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { BYTES_PER_MEGABYTE } from './limits';

export const MAX_MESSAGE_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_PICTURE_COUNT_PER_MESSAGE = 20;
export const MAX_FORWARDING_DEPTH = 3;
export const MESSAGE_RETENTION_DAYS = 30;

/** Something in a message that gave no picture. */
export const messageProblemSchema = z.object({
  code: z.enum([
    'image_too_large',
    'image_too_many_pixels',
    'image_too_small',
    'image_unreadable',
    'too_many_pictures',
    'forwarded_too_deeply',
    'link_host_unknown',
    'link_failed',
    'message_too_large',
    'message_unreadable',
    'processing_failed',
  ]),
  /** The file name or host, and the value that exceeded the limit. */
  detail: z.string(),
});
export type MessageProblem = z.infer<typeof messageProblemSchema>;

export const messageLogEntrySchema = z.object({
  id: idSchema,
  receivedAt: timestampSchema,
  isProcessed: z.boolean(),
  sender: z.string(),
  subject: z.string(),
  /** Only for a message without a picture. */
  text: z.string().nullable(),
  /** False for a mail provider's request to confirm forwarding. */
  isCameraReport: z.boolean(),
  hasStatusValues: z.boolean(),
  pictureIds: z.array(idSchema),
  duplicateCount: z.int(),
  problems: z.array(messageProblemSchema),
  /** Videos that belong to no picture. All URLs are signed. */
  videos: z.array(z.object({ fileName: z.string(), url: z.string() })),
  rawMessageUrl: z.string().nullable(),
});
export type MessageLogEntry = z.infer<typeof messageLogEntrySchema>;
