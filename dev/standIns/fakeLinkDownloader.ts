import { createLinkDownloader } from '@trail-camera/server/adapters/linkDownloader/httpsLinkDownloader';
import type { LinkDownloader } from '@trail-camera/server/adapters/linkDownloader/linkDownloader';

/** The production downloader, restricted to one server on 127.0.0.1, or to none. */
export function createFakeLinkDownloader(loopbackOrigin?: string): LinkDownloader {
  return createLinkDownloader({
    allowedOrigins: loopbackOrigin ? [loopbackOrigin] : [],
    isAllowedAddress: (address) => address === '127.0.0.1',
  });
}
