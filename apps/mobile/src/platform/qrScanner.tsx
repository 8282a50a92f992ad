import { Camera, CameraView } from 'expo-camera';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export type ViewfinderProps = {
  /** Called repeatedly while a code is in view. */
  onScan: (text: string) => void;
};

export type QrScanner = {
  /** Resolves to true if the phone's camera may be used. Shows no prompt. */
  hasPermission: () => Promise<boolean>;
  /** Shows the system's prompt unless the user has already decided. */
  requestPermission: () => Promise<boolean>;
  /** Fills its parent. Mount it only with the permission granted. */
  Viewfinder: ComponentType<ViewfinderProps>;
};

function NativeViewfinder({ onScan }: ViewfinderProps): ReactNode {
  return (
    <CameraView
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeQrScanner: QrScanner = {
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  Viewfinder: NativeViewfinder,
};
