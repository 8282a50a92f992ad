import { readReconyxMakerNote } from './reconyxMakerNote';

test('reads the temperature of a HyperFire 2', () => {
  const makerNote = Buffer.alloc(0x60);
  makerNote.write('RECONYXH2');
  makerNote.writeInt16LE(-12, 0x50);

  expect(readReconyxMakerNote(makerNote).temperatureC).toBe(-12);
});

test('reads nothing from a truncated note', () => {
  expect(readReconyxMakerNote(Buffer.from([0x01, 0xf1, 0, 0]))).toEqual({});
});
