import { crc32 } from 'node:zlib';

export const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);

/** A chunk is its data length, its type, its data, and a checksum of type and data. */
const FIELD_BYTES = 4;

/** Returns true if every chunk up to `IEND` is present and matches its checksum. Decodes no pixels. */
export function isIntactPng(bytes: Buffer): boolean {
  let offset = PNG_SIGNATURE.length;
  while (offset + FIELD_BYTES <= bytes.length) {
    const typeOffset = offset + FIELD_BYTES;
    const dataOffset = typeOffset + FIELD_BYTES;
    const checksumOffset = dataOffset + bytes.readUInt32BE(offset);
    offset = checksumOffset + FIELD_BYTES;
    if (
      offset > bytes.length ||
      crc32(bytes.subarray(typeOffset, checksumOffset)) !== bytes.readUInt32BE(checksumOffset)
    ) {
      return false;
    }
    if (bytes.toString('latin1', typeOffset, dataOffset) === 'IEND') {
      return true;
    }
  }
  return false;
}
