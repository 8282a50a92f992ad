import {
  createAlertFixture,
  ingestSpeciesPicture,
  receivePicture,
} from '@trail-camera/test/server/alertFactories';
import { downloadFile, fetchPicture } from '@trail-camera/test/server/pictureFactories';
import { fetchBody } from '@trail-camera/test/server/requests';
import fc from 'fast-check';
import sharp from 'sharp';
import { createAlertImageUrl } from './alertImageUrl';
import { getBlurRegion, renderAlertImage } from './renderAlertImage';

const SIZE = { width: 400, height: 400 };
const PERSON_BOX = [0.1, 0.1, 0.3, 0.3];
const PERSON_REGION = { left: 40, top: 40, width: 120, height: 120 };
const OTHER_REGION = { left: 240, top: 240, width: 120, height: 120 };

/** Stripes of 4 pixels, which any blur turns grey. */
function createStripedImage(size = SIZE) {
  const pixels = Uint8Array.from({ length: size.width * size.height }, (_, index) =>
    index % 8 < 4 ? 0 : 255,
  );
  return sharp(pixels, { raw: { ...size, channels: 1 } });
}

async function isBlurred(image: Buffer, region) {
  const { channels } = await sharp(await sharp(image).extract(region).toBuffer()).stats();
  return channels[0].stdev < 20;
}

async function createImageFixture(subject) {
  const speciesRecognizer = {
    recognizeSpecies: async () => [subject, { species: 'fox', confidence: 0.9, box: [0.6, 0.6, 0.3, 0.3] }],
  };
  const { server, owner, camera, pushes } = await createAlertFixture({ speciesRecognizer });
  const pictureId = await receivePicture(server, camera, 'fox', {
    bytes: await createStripedImage().jpeg().toBuffer(),
  });
  const downloadImage = () => downloadFile(server, { url: pushes[0].imageUrl });
  async function correctSubject(speciesCode: string) {
    const { detections } = await fetchPicture(server, owner, pictureId);
    const detectionId = detections.find((detection) => detection.speciesCode === subject.species).id;
    await fetchBody(server, owner, 'PUT', `/api/pictures/${pictureId}/correction`, {
      detectionId,
      speciesCode,
    });
  }
  return { server, downloadImage, correctSubject };
}

test.each([0.9, 0.4, 0.1])('blurs a person with the score %s, and not the animal', async (confidence) => {
  const { downloadImage } = await createImageFixture({ species: 'human', confidence, box: PERSON_BOX });

  const { bytes } = await downloadImage();

  expect([await isBlurred(bytes, PERSON_REGION), await isBlurred(bytes, OTHER_REGION)]).toEqual([
    true,
    false,
  ]);
});

test('a correction does not unblur a person', async () => {
  const { downloadImage, correctSubject } = await createImageFixture({
    species: 'human',
    confidence: 0.9,
    box: PERSON_BOX,
  });

  await correctSubject('roe_deer');

  expect(await isBlurred((await downloadImage()).bytes, PERSON_REGION)).toBe(true);
});

test('blurs a box that was corrected to a person', async () => {
  const { downloadImage, correctSubject } = await createImageFixture({
    species: 'badger',
    confidence: 0.9,
    box: PERSON_BOX,
  });

  await correctSubject('human');

  expect(await isBlurred((await downloadImage()).bytes, PERSON_REGION)).toBe(true);
});

test.each([
  [{ hours: 23, minutes: 59 }, 200],
  [{ hours: 24 }, 403],
])('after %j the URL answers %s', async (duration, expectedStatus) => {
  const { server, camera, pushes } = await createAlertFixture();
  await receivePicture(server, camera, 'fox');

  server.clock.advanceTime(duration);

  expect((await downloadFile(server, { url: pushes[0].imageUrl })).statusCode).toBe(expectedStatus);
});

test("refuses one picture's signature for another picture", async () => {
  const { server, camera, pushes } = await createAlertFixture();
  const foxId = await receivePicture(server, camera, 'fox');
  const hareId = await receivePicture(server, camera, 'hare');

  const response = await downloadFile(server, { url: pushes[0].imageUrl.replace(foxId, hareId) });

  expect(response.statusCode).toBe(403);
});

test('serves no image to a user whose membership ended', async () => {
  const { server, camera, pushes } = await createAlertFixture();
  await receivePicture(server, camera, 'fox');

  await server.database.deleteFrom('memberships').execute();

  expect((await downloadFile(server, { url: pushes[0].imageUrl })).statusCode).toBe(404);
});

test('serves no image of a picture without an analysis', async () => {
  const { server, owner, camera } = await createAlertFixture();
  const pictureId = await ingestSpeciesPicture(server, camera, 'human');

  const response = await downloadFile(server, {
    url: createAlertImageUrl(server, owner.id, pictureId),
  });

  expect(response.statusCode).toBe(404);
});

test('the image is upright and has no metadata', async () => {
  const original = await createStripedImage({ width: 400, height: 200 })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

  const { width, height, exif } = await sharp(await renderAlertImage(original, [])).metadata();

  expect({ width, height, exif }).toEqual({ width: 200, height: 400, exif: undefined });
});

test('an image of pure noise stays below the 1 MB that FCM accepts', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 120 };
  const original = await sharp({ create: { width: 1024, height: 1024, channels: 3, noise } })
    .png()
    .toBuffer();

  expect((await renderAlertImage(original, [])).length).toBeLessThan(1_000_000);
});

test('the blurred region of any box is a non-empty part of the image', () => {
  const ratio = fc.double({ min: 0, max: 1, noNaN: true });
  const edge = fc.integer({ min: 1, max: 1024 });

  fc.assert(
    fc.property(fc.record({ x: ratio, y: ratio, w: ratio, h: ratio }), edge, edge, (box, width, height) => {
      const region = getBlurRegion(box, { width, height });
      expect(Math.min(region.left, region.top, region.width - 1, region.height - 1)).toBeGreaterThanOrEqual(
        0,
      );
      expect(
        Math.max(region.left + region.width - width, region.top + region.height - height),
      ).toBeLessThanOrEqual(0);
    }),
  );
});
