import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { createListParameterSchema } from './gallery';
import { pictureSchema } from './pictures';
import { speciesCodeSchema } from './species';

export const HOURS_PER_DAY = 24;

export const activityQuerySchema = z.object({
  /** Without it every animal counts, but no person or vehicle. */
  speciesCode: speciesCodeSchema.optional(),
  /** Empty means all of the user's locations. */
  locationIds: createListParameterSchema(idSchema),
  dayCount: z.coerce.number().int().min(1).max(366).default(30),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

export const locationActivitySchema = z.object({
  locationId: idSchema,
  sequenceCount: z.int(),
  latestPicture: pictureSchema,
});
export type LocationActivity = z.infer<typeof locationActivitySchema>;

export const speciesActivitySchema = z.object({ speciesCode: z.string(), sequenceCount: z.int() });
export type SpeciesActivity = z.infer<typeof speciesActivitySchema>;

export const activitySchema = z.object({
  from: timestampSchema,
  to: timestampSchema,
  sequenceCount: z.int(),
  /** Indexed by the hour in which a sequence began, in its location's time zone. */
  sequenceCountByHour: z.array(z.int()).length(HOURS_PER_DAY),
  /** Descending by `sequenceCount`, without zeros. */
  locations: z.array(locationActivitySchema),
  /** Descending too. Lists every animal regardless of `speciesCode`; a mixed sequence counts for each. */
  species: z.array(speciesActivitySchema),
});
export type Activity = z.infer<typeof activitySchema>;
