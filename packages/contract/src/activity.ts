import { z } from 'zod';
import { idSchema, timestampSchema } from './fields';
import { createListParameterSchema } from './gallery';
import { pictureSchema } from './pictures';
import {
  EMPTY_SPECIES_CODE,
  HUMAN_SPECIES_CODE,
  SPECIES,
  speciesCodeSchema,
  VEHICLE_SPECIES_CODE,
} from './species';

export const HOURS_PER_DAY = 24;

/** Without people and vehicles, a hunter's own visits to the bait site do not pass for game. */
export const ANIMAL_SPECIES_CODES = SPECIES.map((species) => species.code).filter(
  (code) => ![EMPTY_SPECIES_CODE, HUMAN_SPECIES_CODE, VEHICLE_SPECIES_CODE].includes(code),
);

export const activityQuerySchema = z.object({
  /** Defaults to all of `ANIMAL_SPECIES_CODES`. */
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
