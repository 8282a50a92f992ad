import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { nativeQrScanner } from './qrScanner';

jest.mock('expo-camera', () => ({
  Camera: {
    getCameraPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  },
  CameraView: jest.requireActual('react-native').View,
}));

test('reads the permission without a prompt', async () => {
  expect(await nativeQrScanner.hasPermission()).toBe(false);
  expect(Camera.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test("resolves to the user's answer to the prompt", async () => {
  expect(await nativeQrScanner.requestPermission()).toBe(true);
});

test('scans QR codes only, and passes on their text', () => {
  const onScan = jest.fn();
  render(<nativeQrScanner.Viewfinder onScan={onScan} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'TC4GK7M2XQ9D' });

  expect(screen.root).toHaveProp('barcodeScannerSettings', { barcodeTypes: ['qr'] });
  expect(onScan).toHaveBeenCalledWith('TC4GK7M2XQ9D');
});
