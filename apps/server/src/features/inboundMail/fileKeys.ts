import { getLocationDirectory } from '../pictures';

export type MessageIdentity = { id: string; locationId: string };

/** Inside the location's directory, so that deleting a location deletes its messages. */
export function getMessageDirectory({ id, locationId }: MessageIdentity): string {
  return `${getLocationDirectory(locationId)}/mail/${id}`;
}

export function getRawMessageKey(message: MessageIdentity): string {
  return `${getMessageDirectory(message)}/message.eml`;
}

export function getMessageVideoKey(message: MessageIdentity, videoIndex: number): string {
  return `${getMessageDirectory(message)}/video-${videoIndex}`;
}
