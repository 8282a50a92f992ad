import { createCameraFixture, createMember, ingestDemoPicture } from '@trail-camera/test/server/factories';
import {
  analyzePictureAs,
  createBlankImage,
  fetchPictureIds,
} from '@trail-camera/test/server/pictureFactories';
import { fetchBody } from '@trail-camera/test/server/requests';
import { createTestServer } from '@trail-camera/test/server/testServer';
import fc from 'fast-check';

const PROPERTY_TIMEOUT_MS = 120_000;
const PICTURE_COUNT = 3;
const SPECIES_CODES = ['fox', 'hare'];

const stepArbitrary = fc.record({
  type: fc.constantFrom('star', 'unstar', 'share', 'analyze', 'correct'),
  pictureIndex: fc.nat(PICTURE_COUNT - 1),
  speciesCodes: fc.subarray(SPECIES_CODES, { minLength: 1 }),
});

let server;

beforeEach(async () => {
  server = await createTestServer();
});

async function createModel() {
  const { owner, location, camera } = await createCameraFixture(server);
  const bytes = await createBlankImage().jpeg().toBuffer();
  const pictures = await Promise.all(
    Array.from({ length: PICTURE_COUNT }, async () => ({
      id: await ingestDemoPicture(server, camera, undefined, { bytes }),
      speciesCodes: [],
    })),
  );
  return { owner, partner: await createMember(server, location, 'manager'), pictures };
}

/** Applies `step` to both the server and the model's picture. */
async function applyStep({ owner, partner, pictures }, { type, pictureIndex, speciesCodes }) {
  const picture = pictures[pictureIndex];
  const path = `/api/pictures/${picture.id}`;
  if (type === 'star' || type === 'unstar') {
    picture.isFavourite = type === 'star';
    await fetchBody(server, owner, picture.isFavourite ? 'PUT' : 'DELETE', `${path}/favourite`);
  } else if (type === 'share') {
    picture.isShared = true;
    await fetchBody(server, partner, 'POST', `${path}/shares`, { recipientIds: [owner.id] });
  } else if (type === 'correct') {
    Object.assign(picture, { speciesCodes: [speciesCodes[0]], isCorrected: true });
    await fetchBody(server, partner, 'PUT', `${path}/correction`, { speciesCode: speciesCodes[0] });
  } else {
    picture.speciesCodes = picture.isCorrected ? picture.speciesCodes : speciesCodes;
    await analyzePictureAs(server, picture.id, speciesCodes);
  }
}

async function expectExactList({ owner, pictures }, parameterName: string, flagName: string) {
  const listedPictures = pictures.filter((picture) => picture[flagName]);
  const { countBySpeciesCode } = await fetchBody(
    server,
    owner,
    'GET',
    `/api/pictures/counts?${parameterName}=true`,
  );
  for (const code of SPECIES_CODES) {
    const expectedIds = listedPictures
      .filter(({ speciesCodes }) => speciesCodes.includes(code))
      .map(({ id }) => id);
    const pictureIds = await fetchPictureIds(server, owner, `${parameterName}=true&speciesCodes=${code}`);
    expect([pictureIds.sort(), countBySpeciesCode[code] ?? 0]).toEqual([
      expectedIds.sort(),
      expectedIds.length,
    ]);
  }
}

async function expectExactListsAfterEachStep(steps) {
  const model = await createModel();
  for (const step of steps) {
    await applyStep(model, step);
    await expectExactList(model, 'favouritesOnly', 'isFavourite');
    await expectExactList(model, 'sharedWithMeOnly', 'isShared');
  }
}

test(
  'favourites and shares by species follow any order of stars, shares, analyses and corrections',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { minLength: 12, maxLength: 16 });

    await expect(
      fc.assert(fc.asyncProperty(stepsArbitrary, expectExactListsAfterEachStep), {
        numRuns: 6,
        endOnFailure: true,
      }),
    ).resolves.toBeUndefined();
  },
  PROPERTY_TIMEOUT_MS,
);
