import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { pictureSchema } from './pictures';
import { speciesCodeSchema } from './species';

/** A query string holds one value as a string and several as an array. */
export function createListParameterSchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z.preprocess((value) => [value].flat(), z.array(itemSchema).max(200)).default([]);
}

/** Empty lists match everything. `from` is inclusive and `to` exclusive, on `effectiveCapturedAt`. */
export const pictureFilterSchema = z.object({
  speciesCodes: createListParameterSchema(speciesCodeSchema),
  locationIds: createListParameterSchema(idSchema),
  cameraId: idSchema.optional(),
  from: timestampSchema.optional(),
  to: timestampSchema.optional(),
  /** Hours of the day, on the clock of each picture's location. */
  hours: createListParameterSchema(z.coerce.number().int().min(0).max(23)),
  favouritesOnly: z.stringbool().default(false),
  sharedWithMeOnly: z.stringbool().default(false),
});
export type PictureFilter = z.infer<typeof pictureFilterSchema>;

/** Pages descend by (`effectiveCapturedAt`, `id`); `beforeCapturedAt` and `beforeId` name the previous page's last row. */
export const picturePageQuerySchema = pictureFilterSchema.extend({
  beforeCapturedAt: timestampSchema.optional(),
  beforeId: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(200).default(60),
});
export type PicturePageQuery = z.infer<typeof picturePageQuerySchema>;

export const picturePageSchema = z.object({ pictures: z.array(pictureSchema), hasMore: z.boolean() });
export type PicturePage = z.infer<typeof picturePageSchema>;

/** Counting stops here, so that its cost does not grow with the gallery. The app shows "99+". */
export const COUNT_CAP = 100;

/** Each breakdown applies the whole filter except its own dimension, and omits zero counts. */
export const pictureCountsSchema = z.object({
  totalCount: z.int(),
  countBySpeciesCode: z.record(z.string(), z.int()),
  countByLocationId: z.record(z.string(), z.int()),
});
export type PictureCounts = z.infer<typeof pictureCountsSchema>;
