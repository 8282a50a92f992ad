import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../platform/services';

/** Asks for the phone's camera on mount. Returns undefined until the user has answered. */
export function useCameraPermission(): boolean | undefined {
  const { qrScanner } = useServices();
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    void qrScanner.requestPermission().then(setIsGranted);
    // The user may come back from the system's settings, having granted it there.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') {
        void qrScanner.hasPermission().then(setIsGranted);
      }
    });
    return () => subscription.remove();
  }, [qrScanner]);

  return isGranted;
}
