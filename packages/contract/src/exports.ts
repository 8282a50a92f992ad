import { z } from 'zod';
import { timestampSchema } from './fields';

export const EXPORT_RETENTION_DAYS = 7;

/** A user has at most one export. An expired one reads as `none`. */
export const exportStatusSchema = z.discriminatedUnion('state', [
  z.object({ state: z.enum(['none', 'preparing', 'failed']) }),
  z.object({
    state: z.literal('ready'),
    requestedAt: timestampSchema,
    expiresAt: timestampSchema,
    pictureCount: z.int(),
    sizeBytes: z.int(),
    /** Signed, and valid for minutes only. */
    url: z.string(),
  }),
]);
export type ExportStatus = z.infer<typeof exportStatusSchema>;
