import fc from 'fast-check';
import { groupIntoSequences } from './sequences';

function buildPicture(minute, { cameraId = 'a', speciesCodes = ['fox'] } = {}) {
  return {
    cameraId,
    effectiveCapturedAt: new Date(minute * 60_000).toISOString(),
    analysisState: 'done',
    detections: speciesCodes.map((speciesCode) => ({ speciesCode })),
  };
}

function getGroupSizes(pictures) {
  return groupIntoSequences(pictures).map((group) => group.length);
}

test('joins pictures that are exactly 10 minutes apart', () => {
  expect(getGroupSizes([buildPicture(20), buildPicture(10), buildPicture(0)])).toEqual([3]);
});

test('splits at a gap of more than 10 minutes', () => {
  expect(getGroupSizes([buildPicture(11), buildPicture(0)])).toEqual([1, 1]);
});

test('continues a run across a picture from another camera', () => {
  expect(getGroupSizes([buildPicture(2), buildPicture(1, { cameraId: 'b' }), buildPicture(0)])).toEqual([
    2, 1,
  ]);
});

test('does not bridge a gap with an empty picture', () => {
  const pictures = [buildPicture(16), buildPicture(8, { speciesCodes: [] }), buildPicture(0)];

  expect(getGroupSizes(pictures)).toEqual([1, 1, 1]);
});

test('puts every picture into exactly one group', () => {
  const entryArbitrary = fc.record({ minute: fc.nat(200), cameraId: fc.constantFrom('a', 'b') });

  fc.assert(
    fc.property(fc.array(entryArbitrary), (entries) => {
      const pictures = entries
        .toSorted((first, second) => second.minute - first.minute)
        .map(({ minute, cameraId }) => buildPicture(minute, { cameraId }));
      const members = groupIntoSequences(pictures).flat();

      expect([members.length, new Set(members).size]).toEqual([pictures.length, pictures.length]);
    }),
  );
});
