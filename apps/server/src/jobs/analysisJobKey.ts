const KEY_PREFIX = 'analyzePicture:';

/** The queue's public view has no payloads, so the key is what ties an analysis job to its picture. */
export function getAnalysisJobKey(pictureId: string): string {
  return `${KEY_PREFIX}${pictureId}`;
}

export function parseAnalysisJobKey(jobKey: string): string {
  return jobKey.slice(KEY_PREFIX.length);
}
