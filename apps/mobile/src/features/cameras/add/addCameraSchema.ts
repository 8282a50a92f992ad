import { cameraInputSchema } from '@trail-camera/contract/cameras';
import { pairingInputSchema } from '@trail-camera/contract/devices';
import { locationParamsSchema } from '@trail-camera/contract/locations';
import { z } from 'zod';

/** The fields of an own camera keep their input while another kind is chosen, and are then ignored. */
export const addCameraSchema = z.discriminatedUnion('kind', [
  pairingInputSchema.extend({ ...locationParamsSchema.shape, kind: z.literal('own') }),
  cameraInputSchema.extend(locationParamsSchema.shape),
]);

export type AddCameraValues = z.infer<typeof addCameraSchema>;
