import type { QrScanner, ViewfinderProps } from '@trail-camera/mobile/src/platform/qrScanner';
import jsQR from 'jsqr';
import { type CSSProperties, type ReactNode, useEffect, useState } from 'react';

/** Set this local storage key to "denied" to see the app without the camera permission. */
const PERMISSION_STORAGE_KEY = 'preview.cameraPermission';

async function decodeQrCode(image: Blob): Promise<string | undefined> {
  const bitmap = await createImageBitmap(image);
  const { width, height } = bitmap;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  context?.drawImage(bitmap, 0, 0);
  return context ? jsQR(context.getImageData(0, 0, width, height).data, width, height)?.data : undefined;
}

/** Takes the place of the camera's picture: it decodes an image file, or passes on pasted text. */
function PreviewViewfinder({ onScan }: ViewfinderProps): ReactNode {
  const [hasFailed, setHasFailed] = useState(false);

  async function scanImage(image: Blob | undefined): Promise<void> {
    const text = image && (await decodeQrCode(image).catch(() => undefined));
    setHasFailed(!text);
    if (text) {
      onScan(text);
    }
  }

  useEffect(() => {
    function handlePaste({ clipboardData, target }: ClipboardEvent): void {
      const text = clipboardData?.getData('text');
      if (text && !(target instanceof HTMLInputElement)) {
        onScan(text);
      }
    }
    document.addEventListener('paste', handlePaste);
    return () => document.removeEventListener('paste', handlePaste);
  }, [onScan]);

  return (
    <label style={labelStyle}>
      <span style={{ maxWidth: 130 }}>
        {hasFailed ? 'No QR code in that image' : 'Preview: choose an image of the code, or paste its text'}
      </span>
      <input
        type="file"
        accept="image/*"
        aria-label="QR code image"
        hidden
        onChange={(event) => void scanImage(event.target.files?.[0])}
      />
    </label>
  );
}

const labelStyle: CSSProperties = {
  position: 'absolute',
  inset: 0,
  display: 'grid',
  placeItems: 'center',
  color: '#A6B0A4',
  font: '13px/18px sans-serif',
  textAlign: 'center',
  cursor: 'pointer',
};

async function hasPermission(): Promise<boolean> {
  return localStorage.getItem(PERMISSION_STORAGE_KEY) !== 'denied';
}

export const previewQrScanner: QrScanner = {
  hasPermission,
  requestPermission: hasPermission,
  Viewfinder: PreviewViewfinder,
};
