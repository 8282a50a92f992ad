import { selectIsOnline } from '../store/connectionSlice';
import { useAppSelector } from '../store/hooks';

/** False without a network, and while the server does not answer. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
