import type { Camera } from '@trail-camera/contract/cameras';
import { type PairingProgress, usePairing } from '../../devices/pairing/usePairing';
import { useCreateCameraMutation } from '../camerasApi';
import type { AddCameraValues } from './addCameraSchema';

type AddCameraState = {
  /** Rejects with the server's refusal. For an own camera it resolves when pairing has begun. */
  addCamera: (values: AddCameraValues) => Promise<unknown>;
  /** A camera of another brand or without a modem, once it exists. */
  createdCamera: Camera | undefined;
  pairing: PairingProgress | undefined;
  cancelPairing: () => void;
};

export function useAddCamera(): AddCameraState {
  const [createCamera, { data: createdCamera }] = useCreateCameraMutation();
  const { startPairing, progress, cancelPairing } = usePairing();

  function addCamera(values: AddCameraValues): Promise<unknown> {
    return values.kind === 'own' ? startPairing(values) : createCamera(values).unwrap();
  }

  return { addCamera, createdCamera, pairing: progress, cancelPairing };
}
