import type { DateObjectUnits } from 'luxon';

export type ReconyxValues = { localTime?: DateObjectUnits; temperatureC?: number };

// Byte offsets of the six 16-bit time words and of the signed temperature. All values are little-endian.
const LAYOUTS = [
  { model: 'HyperFire', signature: '\x01\xf1', timeOffset: 0x16, temperatureOffset: 0x28 },
  { model: 'HyperFire 2', signature: 'RECONYXH2', timeOffset: 0x3e, temperatureOffset: 0x50 },
];

export function readReconyxMakerNote(makerNote: Buffer): ReconyxValues {
  const layout = LAYOUTS.find(
    ({ signature }) => makerNote.toString('latin1', 0, signature.length) === signature,
  );
  if (!layout || makerNote.length < layout.temperatureOffset + 2) {
    return {};
  }
  const [second, minute, hour, month, day, year] = Array.from({ length: 6 }, (_, wordIndex) =>
    makerNote.readUInt16LE(layout.timeOffset + 2 * wordIndex),
  );
  return {
    localTime: { year, month, day, hour, minute, second },
    temperatureC: makerNote.readInt16LE(layout.temperatureOffset),
  };
}
