import { z } from 'zod';
import { createTextSchema, idSchema } from './fields';

export const MAX_SHARE_NOTE_LENGTH = 280;

/** Sharing a picture with the same recipient again replaces the earlier note. */
export const shareInputSchema = z.object({
  recipientIds: z.array(idSchema).min(1).max(100),
  note: createTextSchema(0, MAX_SHARE_NOTE_LENGTH).default(''),
});
export type ShareInput = z.infer<typeof shareInputSchema>;
