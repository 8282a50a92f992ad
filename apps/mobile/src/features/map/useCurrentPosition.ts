import type { Coordinates } from '@trail-camera/contract/locations';
import { useState } from 'react';
import { useServices } from '../../platform/services';

export type PositionStatus = 'idle' | 'locating' | 'found' | 'refused' | 'unavailable';

type CurrentPosition = {
  status: PositionStatus;
  /** Resolves to undefined if there is no position; `status` then says why. */
  requestPosition: () => Promise<Coordinates | undefined>;
  resetStatus: () => void;
};

export function useCurrentPosition(): CurrentPosition {
  const { geolocation } = useServices();
  const [status, setStatus] = useState<PositionStatus>('idle');

  async function requestPosition(): Promise<Coordinates | undefined> {
    setStatus('locating');
    const result = await geolocation.getCurrentPosition();
    setStatus(result.status);
    return result.status === 'found' ? result.coordinates : undefined;
  }

  return { status, requestPosition, resetStatus: () => setStatus('idle') };
}
