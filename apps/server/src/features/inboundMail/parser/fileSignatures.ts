import { detectImageFormat } from '../../pictures';

type FileType = 'image' | 'mp4' | 'avi';

// Matched against the first bytes, read as Latin-1. HEIF images and audio share MP4's "ftyp" box.
const VIDEO_SIGNATURES: [FileType, RegExp][] = [
  ['mp4', /^.{4}ftyp(?!hei|hev|mif1|msf1|avi[fs]|M4A)/s],
  ['avi', /^RIFF.{4}AVI /s],
];

/** Cameras declare wrong content types, so only the bytes decide. */
export function detectFileType(bytes: Buffer): FileType | undefined {
  const header = bytes.toString('latin1', 0, 12);
  return detectImageFormat(bytes)
    ? 'image'
    : VIDEO_SIGNATURES.find(([, signature]) => signature.test(header))?.[0];
}
