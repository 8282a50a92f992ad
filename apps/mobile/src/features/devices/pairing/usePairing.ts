import { skipToken } from '@reduxjs/toolkit/query/react';
import type { Pairing } from '@trail-camera/contract/devices';
import { useState } from 'react';
import { toApiError } from '../../../api/apiError';
import { type PairingRequest, useGetPairingQuery, useStartPairingMutation } from '../devicesApi';

const POLLING_INTERVAL_MS = 1000;

export type PairingProgress = Pick<Pairing, 'state' | 'camera'> & { deviceId: string; startedAtMs: number };

type PairingControls = {
  /** Undefined before the first attempt, and after one that the server refused. */
  progress: PairingProgress | undefined;
  /** Rejects with the server's refusal. */
  startPairing: (request: PairingRequest) => Promise<void>;
  cancelPairing: () => void;
};

export function usePairing(): PairingControls {
  const [sendPairingRequest] = useStartPairingMutation();
  const [attempt, setAttempt] = useState<{ id: string; deviceId: string; startedAtMs: number }>();
  const { currentData, error } = useGetPairingQuery(attempt?.id ?? skipToken);
  // The server deletes a pairing some time after its timeout.
  const isDeleted = error !== undefined && toApiError(error).code === 'not_found';
  const state = isDeleted ? 'timedOut' : (currentData?.state ?? 'pending');
  // A second subscription, because whether to poll depends on the result of the first.
  useGetPairingQuery(attempt && state === 'pending' ? attempt.id : skipToken, {
    pollingInterval: POLLING_INTERVAL_MS,
  });

  async function startPairing(request: PairingRequest): Promise<void> {
    try {
      const { id } = await sendPairingRequest(request).unwrap();
      setAttempt({ id, deviceId: request.deviceId, startedAtMs: Date.now() });
    } catch (refusal) {
      setAttempt(undefined);
      throw refusal;
    }
  }

  return {
    progress: attempt && { ...attempt, state, camera: currentData?.camera ?? null },
    startPairing,
    cancelPairing: () => setAttempt(undefined),
  };
}
