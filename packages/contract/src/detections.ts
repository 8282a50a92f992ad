import { z } from 'zod';
import { idSchema } from './fields';
import { EMPTY_SPECIES_CODE, UNKNOWN_SPECIES_CODE } from './species';

/** A rectangle on a 0-1 scale of the upright image; `x` and `y` are its top left corner. */
export const boxSchema = z.object({ x: z.number(), y: z.number(), w: z.number(), h: z.number() });
export type Box = z.infer<typeof boxSchema>;

export const detectionSchema = z.object({
  id: idSchema,
  /** The correction if there is one, else the model's label. A box corrected to `empty` is not shown. */
  speciesCode: z.string(),
  isCorrected: z.boolean(),
  /** These three are null for a user's label on a picture in which the model found nothing. */
  modelSpeciesCode: z.string().nullable(),
  confidence: z.number().nullable(),
  box: boxSchema.nullable(),
});
export type Detection = z.infer<typeof detectionSchema>;

export const analysisStateSchema = z.enum(['queued', 'done', 'failed']);
export type AnalysisState = z.infer<typeof analysisStateSchema>;

type Analysis = { analysisState: AnalysisState; detections: Pick<Detection, 'speciesCode'>[] };

/** Returns the distinct codes that filters and alert rules match; none while the result is outstanding. */
export function getPictureSpeciesCodes({ analysisState, detections }: Analysis): string[] {
  const speciesCodes = new Set(detections.map((detection) => detection.speciesCode));
  speciesCodes.delete(EMPTY_SPECIES_CODE);
  if (speciesCodes.size > 0) {
    return [...speciesCodes];
  }
  if (analysisState === 'done' || detections.length > 0) {
    return [EMPTY_SPECIES_CODE];
  }
  return analysisState === 'failed' ? [UNKNOWN_SPECIES_CODE] : [];
}
