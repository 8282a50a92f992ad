import type { QrScanner } from '@trail-camera/mobile/src/platform/qrScanner';

export const previewQrScanner: QrScanner = {};
