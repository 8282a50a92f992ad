import { buildDetection } from '@trail-camera/test/app/factories';
import { getBoxLabels } from './boxLabels';

const SMALL_BOX = { x: 0, y: 0, w: 0.1, h: 0.1 };

test.each([
  ['names only the largest box of one species', { confidence: 0.6 }, ['Fox 90 %', '60 %']],
  ['names the largest box of each species', { speciesCode: 'hare' }, ['Fox 90 %', 'Hare 90 %']],
  ['gives a corrected box no confidence', { speciesCode: 'dog', isCorrected: true }, ['Fox 90 %', 'Dog']],
  ['omits a box that was marked as empty', { speciesCode: 'empty', isCorrected: true }, ['Fox 90 %']],
])('%s', (_title, overrides, expectedTexts) => {
  const detections = [buildDetection({ box: SMALL_BOX, ...overrides }), buildDetection()];

  const labels = getBoxLabels({ detections }, 'en', (percent) => `${percent} %`);

  expect(labels.map((label) => label.text)).toEqual(expectedTexts);
});
