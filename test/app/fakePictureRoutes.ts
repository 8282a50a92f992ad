import { getPictureSpeciesCodes } from '@trail-camera/contract/detections';
import {
  COUNT_CAP,
  pictureFilterSchema,
  picturePageQuerySchema,
  type PictureFilter,
} from '@trail-camera/contract/gallery';
import type { Location } from '@trail-camera/contract/locations';
import { correctionSchema, type Picture } from '@trail-camera/contract/pictures';
import { applyMutation } from '@trail-camera/mobile/src/offline/queue/queuedMutation';
import { DateTime } from 'luxon';
import type { FakeRequest, FakeServer } from './fakeServer';
import { errorResponse } from './responses';

export function matchesFilter(
  picture: Picture,
  filter: Partial<PictureFilter>,
  locations: Location[],
): boolean {
  const { speciesCodes = [], locationIds = [], hours = [], cameraId, from, to } = filter;
  const capturedAtMs = Date.parse(picture.effectiveCapturedAt);
  const zone = locations.find(({ id }) => id === picture.locationId)?.timezone;
  return (
    (speciesCodes.length === 0 ||
      getPictureSpeciesCodes(picture).some((code) => speciesCodes.includes(code))) &&
    (locationIds.length === 0 || locationIds.includes(picture.locationId)) &&
    (!cameraId || cameraId === picture.cameraId) &&
    (!from || capturedAtMs >= Date.parse(from)) &&
    (!to || capturedAtMs < Date.parse(to)) &&
    (hours.length === 0 || hours.includes(DateTime.fromMillis(capturedAtMs, { zone }).hour)) &&
    (!filter.favouritesOnly || picture.isFavourite) &&
    (!filter.sharedWithMeOnly || picture.share !== null)
  );
}

const getSortKey = (picture: Picture) => `${picture.effectiveCapturedAt} ${picture.id}`;

export function sortNewestFirst(pictures: Picture[]): Picture[] {
  return [...pictures].sort((first, second) => (getSortKey(first) < getSortKey(second) ? 1 : -1));
}

function countValues(values: string[]): Record<string, number> {
  const counts: Record<string, number> = {};
  values.forEach((value) => (counts[value] = Math.min((counts[value] ?? 0) + 1, COUNT_CAP)));
  return counts;
}

/** Serves the picture routes from `server.pictures`. */
export function registerPictureRoutes(server: FakeServer): void {
  const listPictures = (filter: PictureFilter) =>
    server.pictures.filter((picture) => matchesFilter(picture, filter, server.locations));

  function withPicture(handle: (picture: Picture, request: FakeRequest) => unknown) {
    return (request: FakeRequest) => {
      const picture = server.pictures.find(({ id }) => id === request.params.pictureId);
      return picture ? handle(picture, request) : errorResponse('not_found');
    };
  }

  function replacePicture(picture: Picture): Picture {
    server.pictures = server.pictures.map((candidate) => (candidate.id === picture.id ? picture : candidate));
    return picture;
  }

  server.on('GET', '/pictures', ({ query }) => {
    const { beforeCapturedAt, beforeId, limit, ...filter } = picturePageQuerySchema.parse(query);
    const pictures = sortNewestFirst(listPictures(filter)).filter(
      (picture) => !beforeId || getSortKey(picture) < `${beforeCapturedAt} ${beforeId}`,
    );
    return { pictures: pictures.slice(0, limit), hasMore: pictures.length > limit };
  });
  server.on(
    'GET',
    '/pictures/:pictureId',
    withPicture((picture) => picture),
  );
  server.on('GET', '/pictures/counts', ({ query }) => {
    const filter = pictureFilterSchema.parse(query);
    return {
      totalCount: Math.min(listPictures(filter).length, COUNT_CAP),
      countBySpeciesCode: countValues(
        listPictures({ ...filter, speciesCodes: [] }).flatMap(getPictureSpeciesCodes),
      ),
      countByLocationId: countValues(
        listPictures({ ...filter, locationIds: [] }).map((picture) => picture.locationId),
      ),
    };
  });
  server.on(
    'PUT',
    '/pictures/:pictureId/favourite',
    withPicture((picture) => void replacePicture({ ...picture, isFavourite: true })),
  );
  server.on(
    'DELETE',
    '/pictures/:pictureId/favourite',
    withPicture((picture) => void replacePicture({ ...picture, isFavourite: false })),
  );
  server.on(
    'PUT',
    '/pictures/:pictureId/correction',
    withPicture((picture, { body }) =>
      replacePicture(
        applyMutation(picture, {
          type: 'correction',
          pictureId: picture.id,
          correction: correctionSchema.parse(body),
        }),
      ),
    ),
  );
  server.on(
    'DELETE',
    '/pictures/:pictureId',
    withPicture((picture) => {
      server.pictures = server.pictures.filter(({ id }) => id !== picture.id);
    }),
  );
}
