import { randomUUID } from 'node:crypto';
import { availableParallelism } from 'node:os';
import type { Session } from '@trail-camera/contract/accounts';
import { createApp } from '@trail-camera/server/app';
import type { Dependencies } from '@trail-camera/server/dependencies';
import { registerUser } from '@trail-camera/server/features/accounts';
import { type CameraRow, createCamera, getCamera } from '@trail-camera/server/features/cameras';
import { createLocation } from '@trail-camera/server/features/locations';
import { DEMO_SITES } from '../mapStyle/demoSites';
import { runPendingJobs } from '../runPendingJobs';
import { createFakeRecognizer } from '../standIns/fakeRecognizer';
import {
  DEMO_CAMERA_SETTINGS,
  DEMO_CAMERAS,
  DEMO_LOCATIONS,
  DEMO_OWNER_EMAIL,
  DEMO_PARTNER_EMAIL,
  DEMO_PASSWORD,
  type DemoCamera,
  type DemoCameraKey,
  type Site,
} from './huntingGround';
import { type SeededPicture, seedPictures } from './seedPictures';
import { seedStatusHistory } from './seedStatusHistory';

const TIMEZONE = 'Europe/Berlin';
/** About a month. */
const DEFAULT_PICTURE_COUNT = 150;
const FAVOURITE_FILE_NAMES = ['wild_boar-night-02.jpg', 'red_deer-day-01.jpg', 'hare-day-01.jpg'];

export type Demo = {
  owner: Session;
  partner: Session;
  locationIds: Record<Site, string>;
  cameras: Record<DemoCameraKey, CameraRow>;
  /** Newest first. */
  pictures: SeededPicture[];
};

async function mapValues<Key extends string, Value, Result>(
  record: Record<Key, Value>,
  transform: (value: Value, key: Key) => Promise<Result>,
): Promise<Record<Key, Result>> {
  const results = {} as Record<Key, Result>;
  for (const key of Object.keys(record) as Key[]) {
    results[key] = await transform(record[key], key);
  }
  return results;
}

async function seedUser(dependencies: Dependencies, email: string, displayName: string): Promise<Session> {
  const { database, clock } = dependencies;
  const { token, user } = await registerUser(dependencies, {
    email,
    password: DEMO_PASSWORD,
    language: 'en',
    timezone: TIMEZONE,
  });
  await database
    .updateTable('users')
    .set({ displayName, emailVerifiedAt: clock.now() })
    .where('id', '=', user.id)
    .execute();
  return { token, user: { ...user, displayName, isEmailVerified: true } };
}

function seedLocations(
  dependencies: Dependencies,
  ownerId: string,
  partnerId: string,
): Promise<Demo['locationIds']> {
  const { database, clock } = dependencies;
  return mapValues(DEMO_LOCATIONS, async ({ name, note, partnerRole }, site) => {
    const locationId = await createLocation(dependencies, ownerId, {
      ...DEMO_SITES[site],
      name,
      note,
      timezone: TIMEZONE,
    });
    if (partnerRole) {
      await database
        .insertInto('memberships')
        .values({ locationId, userId: partnerId, role: partnerRole, joinedAt: clock.now() })
        .execute();
    }
    return locationId;
  });
}

function seedCameras(dependencies: Dependencies, locationIds: Demo['locationIds']): Promise<Demo['cameras']> {
  const { database, clock } = dependencies;
  return mapValues<DemoCameraKey, DemoCamera, CameraRow>(
    DEMO_CAMERAS,
    async ({ site, health, ...camera }) => {
      const simType = camera.kind === 'own' ? 'own' : undefined;
      const cameraId = await createCamera(dependencies, {
        ...camera,
        simType,
        locationId: locationIds[site],
      });
      if (camera.kind === 'own') {
        await database
          .insertInto('cameraSettings')
          .values({
            ...DEMO_CAMERA_SETTINGS,
            cameraId,
            commandId: randomUUID(),
            state: 'applied',
            requestedAt: clock.now(),
          })
          .execute();
      }
      if (health) {
        await seedStatusHistory(database, cameraId, health, clock.now());
      }
      return getCamera(database, cameraId);
    },
  );
}

/** Fills an empty database with the demo hunting ground through the server's own functions and jobs. */
export async function seedDemo(
  dependencies: Dependencies,
  { pictureCount = DEFAULT_PICTURE_COUNT } = {},
): Promise<Demo> {
  // A real model is not trained on rendered pictures, so the seed always gets their exact boxes.
  const { api, jobHandlers, sweeps } = await createApp({
    ...dependencies,
    speciesRecognizer: createFakeRecognizer(),
  });
  const owner = await seedUser(dependencies, DEMO_OWNER_EMAIL, 'Demo hunter');
  const partner = await seedUser(dependencies, DEMO_PARTNER_EMAIL, 'Demo partner');
  const locationIds = await seedLocations(dependencies, owner.user.id, partner.user.id);
  const cameras = await seedCameras(dependencies, locationIds);
  const pictures = await seedPictures(dependencies, cameras, pictureCount);
  await Promise.all(
    Array.from({ length: availableParallelism() }, () => runPendingJobs({ ...dependencies, jobHandlers })),
  );
  for (const sweep of sweeps) {
    await sweep.run(dependencies.clock.now());
  }
  for (const fileName of FAVOURITE_FILE_NAMES) {
    const picture = pictures.find((candidate) => candidate.fileName === fileName);
    if (picture) {
      await api.inject({
        method: 'PUT',
        url: `/api/pictures/${picture.id}/favourite`,
        headers: { authorization: `Bearer ${owner.token}` },
      });
    }
  }
  await api.close();
  return { owner, partner, locationIds, cameras, pictures };
}
