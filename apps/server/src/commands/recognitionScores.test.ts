import { getRecognitionScores } from './recognitionScores';

const BOX = [0.2, 0.2, 0.4, 0.4];
const FOX_LABEL = { species: 'fox', isNight: true, boxes: [BOX] };
const EMPTY_LABEL = { species: 'empty', isNight: true, boxes: [] };

function scorePicture(label, subjectOverrides = {}) {
  const subject = { species: 'fox', confidence: 0.9, detectorScore: 0.9, box: BOX, ...subjectOverrides };
  return getRecognitionScores([{ label, subjects: [subject], isNight: true }]);
}

test('counts a matching box with the labelled species as detected and correct', () => {
  expect(scorePicture(FOX_LABEL)).toEqual({
    pictureCount: 1,
    nonEmptyPictureCount: 1,
    detectedPictureCount: 1,
    falsePositiveCount: 0,
    speciesCorrectCount: 1,
    isNightCorrectCount: 1,
  });
});

test.each([
  ['an IoU below 0.5', { box: [0.4, 0.2, 0.4, 0.4] }],
  ['a detector score below 0.5', { detectorScore: 0.45 }],
])('does not count a box with %s as detected', (_title, overrides) => {
  expect(scorePicture(FOX_LABEL, overrides).detectedPictureCount).toBe(0);
});

test.each([
  ['another species', { species: 'badger' }],
  ['a confidence below 0.5', { confidence: 0.45 }],
])('does not count %s as correct', (_title, overrides) => {
  expect(scorePicture(FOX_LABEL, overrides).speciesCorrectCount).toBe(0);
});

test('counts a box in an empty picture as a false positive', () => {
  expect(scorePicture(EMPTY_LABEL).falsePositiveCount).toBe(1);
});
