export type FileType = 'image' | 'mp4' | 'avi';

// Matched against the first bytes, read as Latin-1. HEIF images and audio share MP4's "ftyp" box.
const SIGNATURES: [FileType, RegExp][] = [
  ['image', /^(?:\xff\xd8\xff|\x89PNG\r\n)/],
  ['mp4', /^.{4}ftyp(?!hei|hev|mif1|msf1|avi[fs]|M4A)/s],
  ['avi', /^RIFF.{4}AVI /s],
];

/** Cameras declare wrong content types, so only the bytes decide. */
export function detectFileType(bytes: Buffer): FileType | undefined {
  const header = bytes.toString('latin1', 0, 12);
  return SIGNATURES.find(([, signature]) => signature.test(header))?.[0];
}
