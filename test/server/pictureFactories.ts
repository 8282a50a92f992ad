import { saveAnalysis } from '@trail-camera/server/features/pictures';
import sharp from 'sharp';
import { ingestDemoPicture } from './factories';
import { fetchBody, sendRequest } from './requests';
import type { TestServer } from './testServer';

export function createBlankImage({ width = 160, height = 120, background = '#3a7d2c' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function buildModelDetection(speciesCode: string, overrides = {}) {
  return { speciesCode, confidence: 0.9, box: { x: 0.1, y: 0.1, w: 0.2, h: 0.2 }, ...overrides };
}

/** Stores one box for each of `speciesCodes` as the model's result. */
export function analyzePictureAs(server: TestServer, pictureId: string, speciesCodes: string[]) {
  const detections = speciesCodes.map((speciesCode) => buildModelDetection(speciesCode));
  return server.database
    .transaction()
    .execute((transaction) => saveAnalysis(transaction, pictureId, { analysisState: 'done', detections }));
}

/** Returns the id of a picture that shows `speciesCodes`. Runs no job, so it has no preview. */
export async function createAnalyzedPicture(
  server: TestServer,
  camera,
  speciesCodes: string[],
  overrides = {},
) {
  const bytes = await createBlankImage().jpeg().toBuffer();
  const pictureId = await ingestDemoPicture(server, camera, undefined, { bytes, ...overrides });
  await analyzePictureAs(server, pictureId, speciesCodes);
  return pictureId;
}

export function fetchPicture(server: TestServer, user, pictureId: string) {
  return fetchBody(server, user, 'GET', `/api/pictures/${pictureId}`);
}

export async function fetchPictureIds(server: TestServer, user, query = '') {
  const { pictures } = await fetchBody(server, user, 'GET', `/api/pictures?${query}`);
  return pictures.map((picture) => picture.id);
}

export function downloadFile(server: TestServer, file: { url: string }, headers = {}) {
  return sendRequest(server, null, 'GET', file.url, undefined, headers);
}
