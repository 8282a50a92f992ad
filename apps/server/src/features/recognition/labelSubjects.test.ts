import fc from 'fast-check';
import { labelSubjects } from './labelSubjects';

const box = [0.1, 0.2, 0.3, 0.4];
const score = fc.double({ min: 0, max: 1, noNaN: true });

test.each([
  { detectorScore: 0.29, confidence: 0.99, expected: [] },
  { detectorScore: 0.3, confidence: 0.99, expected: ['unknown'] },
  { detectorScore: 0.49, confidence: 0.99, expected: ['unknown'] },
  { detectorScore: 0.9, confidence: 0.49, expected: ['unknown'] },
  { detectorScore: 0.5, confidence: 0.5, expected: ['fox'] },
  { detectorScore: undefined, confidence: 0.2, expected: ['unknown'] },
])(
  'labels detector score $detectorScore and confidence $confidence as $expected',
  ({ detectorScore, confidence, expected }) => {
    const { detections } = labelSubjects([{ species: 'fox', confidence, detectorScore, box }]);

    expect(detections.map((detection) => detection.speciesCode)).toEqual(expected);
  },
);

test('keeps the box of a person at any detector score', () => {
  fc.assert(
    fc.property(score, (detectorScore) => {
      const { personBoxes } = labelSubjects([
        { species: 'human', confidence: detectorScore, detectorScore, box },
      ]);

      expect(personBoxes).toEqual([{ x: 0.1, y: 0.2, w: 0.3, h: 0.4 }]);
    }),
  );
});
