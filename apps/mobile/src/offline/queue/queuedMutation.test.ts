import { buildDetection, buildPicture } from '@trail-camera/test/app/factories';
import fc from 'fast-check';
import { mutationQueued, mutationQueueSlice } from './mutationQueueSlice';
import { applyMutation, type Mutation } from './queuedMutation';

const picture = buildPicture({
  detections: [buildDetection({ id: 'first' }), buildDetection({ id: 'second' })],
});

const buildCorrection = (correction): Mutation => ({ type: 'correction', pictureId: picture.id, correction });

const buildQueue = (mutations: Mutation[]) =>
  mutations.map(mutationQueued).reduce(mutationQueueSlice.reducer, []);

test('a correction with a detection id changes that detection only', () => {
  const { detections } = applyMutation(
    picture,
    buildCorrection({ speciesCode: 'badger', detectionId: 'second' }),
  );

  expect(detections).toMatchObject([
    { speciesCode: 'fox' },
    { speciesCode: 'badger', modelSpeciesCode: 'fox' },
  ]);
});

test('a correction labels a picture without detections', () => {
  const { detections } = applyMutation(
    { ...picture, detections: [] },
    buildCorrection({ speciesCode: 'badger' }),
  );

  expect(detections).toMatchObject([{ speciesCode: 'badger', box: null }]);
});

test('a correction of a queued label is sent without its placeholder id', () => {
  const { detections } = applyMutation(
    { ...picture, detections: [] },
    buildCorrection({ speciesCode: 'badger' }),
  );

  const queue = buildQueue([buildCorrection({ speciesCode: 'fox', detectionId: detections[0].id })]);

  expect(queue[0].correction).toEqual({ speciesCode: 'fox' });
});

test('dropping superseded mutations never changes the result', () => {
  const mutationArbitrary = fc.oneof(
    fc.boolean().map((isFavourite): Mutation => ({ type: 'favourite', pictureId: picture.id, isFavourite })),
    fc
      .record({
        speciesCode: fc.constantFrom('fox', 'badger', 'empty'),
        detectionId: fc.constantFrom(undefined, 'first', 'second'),
      })
      .map(buildCorrection),
  );

  fc.assert(
    fc.property(fc.array(mutationArbitrary), (mutations) => {
      expect(buildQueue(mutations).reduce(applyMutation, picture)).toEqual(
        mutations.reduce(applyMutation, picture),
      );
    }),
  );
});
