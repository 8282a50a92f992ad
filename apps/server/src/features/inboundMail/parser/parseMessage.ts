import type { Readable } from 'node:stream';
import type { StatusValues } from '@trail-camera/contract/cameras';
import { toStorableText } from './decodeText';
import {
  type MessageContents,
  type MessageText,
  readMessageContents,
  type VideoFile,
} from './messageContents';
import type { TimeContext } from './parseCaptureTime';
import { parseStatus, parseTemperature } from './parseStatus';
import { findTextLinks, type PictureLink } from './pictureLinks';
import { type PictureSelection, selectPictures } from './selectPictures';

export type ParsedMessage = PictureSelection & {
  messageId: string | null;
  /** The subject of the received message, with the bodies of it and of all attached ones. */
  words: MessageText;
  /** A readable excerpt for the message log. */
  text: string;
  /** Empty if the message has a full-size picture of its own: links beside one are signatures and adverts. */
  links: PictureLink[];
  videos: VideoFile[];
  status: StatusValues;
  temperatureC: number | null;
  isCameraReport: boolean;
};

const MAX_LOGGED_TEXT_LENGTH = 4000;

const CONFIRMATION_PATTERN =
  /forwarding confirmation|(?:confirm|verify).{0,40}forwarding|(?:confirmation|verification) code|bestätigungscode|weiterleitung.{0,40}bestätig|bestätig.{0,40}weiterleitung/i;

function listLinks({ imageLinks, anchorUrls }: MessageContents, bodies: string[]): PictureLink[] {
  // On the host of an <img>, an anchor or a plain-text twin repeats its picture, often in another size.
  const imageHosts = new Set(imageLinks.map(({ url }) => new URL(url).host));
  const textLinks = findTextLinks([...anchorUrls, ...bodies].join('\n'));
  const links = [...imageLinks, ...textLinks.filter(({ url }) => !imageHosts.has(new URL(url).host))];
  return [...new Map(links.map((link) => [link.url, link])).values()];
}

/** Adds the HTML's link targets, because a provider can put its confirmation behind a button. */
function createLoggedText(bodies: string[], confirmationUrls: string[]): string {
  const text = [...new Set(bodies.map((body) => body.replaceAll('\r', '').trim()))].join('\n\n');
  const hiddenUrls = confirmationUrls.filter((url) => /^https:/i.test(url)).slice(0, 5);
  const lines = [text, ...hiddenUrls.filter((url) => !text.includes(url))];
  return toStorableText(lines.join('\n'), MAX_LOGGED_TEXT_LENGTH);
}

/** Reads all that a camera's message says, without a database or network. Rejects only if `source` fails. */
export async function parseMessage(source: Readable, context: TimeContext): Promise<ParsedMessage> {
  const contents = await readMessageContents(source);
  const { pictures, problems } = await selectPictures(contents.images, context);
  const subject = contents.texts[0]?.subject ?? '';
  const bodies = contents.texts.flatMap((text) => text.bodies);
  // The innermost message is the camera's own.
  const statusTexts = [
    ...contents.texts.toReversed().flatMap((text) => [...text.bodies, text.subject]),
    ...pictures.map((picture) => picture.comment),
  ];
  const isConfirmation = pictures.length === 0 && statusTexts.some((text) => CONFIRMATION_PATTERN.test(text));
  return {
    messageId: contents.messageId,
    words: { subject, bodies },
    text: createLoggedText(bodies, isConfirmation ? contents.anchorUrls : []),
    pictures,
    links: pictures.every(({ isSmall }) => isSmall) && !isConfirmation ? listLinks(contents, bodies) : [],
    videos: contents.videos,
    problems: [...contents.problems, ...problems],
    status: parseStatus(statusTexts),
    temperatureC: pictures[0]?.temperatureC ?? parseTemperature(statusTexts),
    isCameraReport: !isConfirmation,
  };
}
