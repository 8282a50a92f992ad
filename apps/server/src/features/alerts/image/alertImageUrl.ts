import { PUSH_LIFETIME_SECONDS } from '../../../adapters/push/pushSender';
import { createSignedUrl, type UrlDependencies } from '../../../security/signedUrls';

/** The URL lasts as long as a push can wait. The image is rendered when it is fetched, so it delays no push. */
export function createAlertImageUrl(
  dependencies: UrlDependencies,
  userId: string,
  pictureId: string,
): string {
  return createSignedUrl(dependencies, userId, `/api/alert-images/${pictureId}`, PUSH_LIFETIME_SECONDS * 1000)
    .url;
}
