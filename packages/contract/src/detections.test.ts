import { getPictureSpeciesCodes } from './detections';

test.each([
  ['lists a repeated species once', 'done', ['fox', 'hare', 'fox'], ['fox', 'hare']],
  ['is empty without a detection', 'done', [], ['empty']],
  ['ignores a box corrected to empty', 'done', ['fox', 'empty'], ['fox']],
  ['is empty if a user says so before the analysis', 'queued', ['empty'], ['empty']],
  ['has no species while the analysis is queued', 'queued', [], []],
  ['is unknown after a failed analysis', 'failed', [], ['unknown']],
])('a picture %s', (_title, analysisState, detectedCodes, expectedCodes) => {
  const detections = detectedCodes.map((speciesCode) => ({ speciesCode }));

  expect(getPictureSpeciesCodes({ analysisState, detections })).toEqual(expectedCodes);
});
