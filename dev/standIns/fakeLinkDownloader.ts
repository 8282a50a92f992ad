import type { LinkDownloader } from '@trail-camera/server/adapters/linkDownloader/linkDownloader';

export function createFakeLinkDownloader(): LinkDownloader {
  return { downloadLink: (url) => Promise.reject(new Error(`url "${url}" is not allowed`)) };
}
