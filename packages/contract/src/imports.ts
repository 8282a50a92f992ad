import { z } from 'zod';
import { createTextSchema, idSchema } from './fields';

export const MAX_FILE_NAME_LENGTH = 255;

/** The request's body is the file itself, as `application/octet-stream`. */
export const importQuerySchema = z.object({ fileName: createTextSchema(1, MAX_FILE_NAME_LENGTH) });

/** For a duplicate, `pictureId` is that of the earlier picture. */
export const importResultSchema = z.object({ pictureId: idSchema, isDuplicate: z.boolean() });
export type ImportResult = z.infer<typeof importResultSchema>;
