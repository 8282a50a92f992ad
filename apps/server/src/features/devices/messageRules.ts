import type { StatusValues } from '@trail-camera/contract/cameras';
import type { DeviceMessage } from '../../adapters/deviceGateway/deviceProtocol';

function roundValue(value: number | null | undefined): number | null {
  return typeof value === 'number' ? Math.round(value) : null;
}

export function getStatusValues({ battery, signal, sdUsed, sdTotal }: DeviceMessage): StatusValues {
  return {
    batteryPct: roundValue(battery),
    signalBars: roundValue(signal),
    sdUsedMb: roundValue(sdUsed),
    sdTotalMb: roundValue(sdTotal),
  };
}

/** Returns what a replay has in common with its original, or undefined if nothing identifies the message. */
export function getMessageKey({ messageId, type, imageUrl }: DeviceMessage): string | undefined {
  if (messageId) {
    return `id ${messageId}`;
  }
  const hasFile = type === 'picture' || type === 'video';
  return hasFile && imageUrl ? `${type} ${imageUrl}` : undefined;
}

/** Returns undefined if the message leaves it open, so that the image's size must decide. */
export function getDeclaredVariant({ imageVariant, requestId }: DeviceMessage): 'preview' | 'hd' | undefined {
  return imageVariant ?? (requestId ? 'hd' : undefined);
}

const MAX_FILE_NAME_LENGTH = 100;

export function getFileName(fileUrl: string): string {
  const fileName = new URL(fileUrl).pathname.split('/').findLast(Boolean) ?? 'picture.jpg';
  return fileName.slice(-MAX_FILE_NAME_LENGTH);
}
