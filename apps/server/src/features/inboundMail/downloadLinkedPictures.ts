import path from 'node:path';
import { MAX_PICTURE_COUNT_PER_MESSAGE, type MessageProblem } from '@trail-camera/contract/messageLog';
import type { LinkDownloader, LinkFailure } from '../../adapters/linkDownloader/linkDownloader';
import type { ImageFile } from './parser/messageContents';
import type { TimeContext } from './parser/parseCaptureTime';
import type { ParsedMessage } from './parser/parseMessage';
import { type PictureSelection, selectPictures } from './parser/selectPictures';

/** Bounds the work for links on unknown hosts, which cost no request. */
const MAX_LINK_COUNT = 200;

const PROBLEM_CODE_BY_FAILURE: Record<LinkFailure, MessageProblem['code']> = {
  hostNotAllowed: 'link_host_unknown',
  tooLarge: 'image_too_large',
  refused: 'link_failed',
  unavailable: 'link_failed',
};

/** `isIncomplete` is true if a later attempt could yield more pictures. */
export async function downloadLinkedPictures(
  linkDownloader: LinkDownloader,
  { links, words }: ParsedMessage,
  context: TimeContext,
): Promise<PictureSelection & { isIncomplete: boolean }> {
  const images: ImageFile[] = [];
  const failures: { failure: LinkFailure; host: string }[] = [];
  for (const { url, caption } of links.slice(0, MAX_LINK_COUNT)) {
    const { host, pathname } = new URL(url);
    const requestCount =
      images.length + failures.filter(({ failure }) => failure !== 'hostNotAllowed').length;
    // After one timeout, the host's other links would only occupy the job slot.
    const isHostDown = failures.some((entry) => entry.host === host && entry.failure === 'unavailable');
    if (requestCount > MAX_PICTURE_COUNT_PER_MESSAGE || isHostDown) {
      continue;
    }
    const result = await linkDownloader.downloadLink(url);
    if ('bytes' in result) {
      const origin = { ...words, bodies: [caption, ...words.bodies] };
      images.push({ fileName: path.posix.basename(pathname).slice(-255), bytes: result.bytes, origin });
    } else {
      failures.push({ failure: result.failure, host });
    }
  }
  const { pictures, problems } = await selectPictures(images, context);
  // Beside a picture, images on other hosts are the vendor's decoration.
  const linkProblems = failures
    .filter(({ failure }) => pictures.length === 0 || failure !== 'hostNotAllowed')
    .map(({ failure, host }) => ({ code: PROBLEM_CODE_BY_FAILURE[failure], detail: host }));
  return {
    pictures,
    problems: [...problems, ...linkProblems],
    isIncomplete: failures.some(({ failure }) => failure === 'unavailable'),
  };
}
