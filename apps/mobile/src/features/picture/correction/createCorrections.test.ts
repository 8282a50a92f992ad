import { buildPicture } from '@trail-camera/test/app/factories';
import { createCorrections } from './createCorrections';

test('correcting all boxes does not bring back a removed one', () => {
  const picture = buildPicture({ speciesCodes: ['fox', 'empty'] });

  expect(createCorrections(picture, 'dog', undefined)).toEqual([
    { speciesCode: 'dog', detectionId: picture.detections[0].id },
  ]);
});

test('labelling a picture that was marked as empty brings back its boxes', () => {
  const picture = buildPicture({ speciesCodes: ['empty', 'empty'] });

  expect(createCorrections(picture, 'dog', undefined)).toEqual([{ speciesCode: 'dog' }]);
});
