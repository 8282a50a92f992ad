import { coordinatesSchema, locationInputSchema } from '@trail-camera/contract/locations';
import { z } from 'zod';
import { parseCoordinates } from '../coordinates';

/** The form holds the position as the text of its coordinates field. */
export const locationFormSchema = locationInputSchema
  .omit({ lat: true, lng: true })
  .extend({ coordinates: z.string().trim().min(1).transform(parseCoordinates).pipe(coordinatesSchema) })
  .transform(({ coordinates, ...fields }) => ({ ...fields, ...coordinates }));
