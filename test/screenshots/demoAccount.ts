import { seedDemo } from '@trail-camera/dev/seed/seedDemo';
import { waitForIdleWorker } from '../server/jobs';
import type { TestServer } from '../server/testServer';

const PICTURE_COUNT = 26;

/** Seeds each demo picture once by default. `owner` and `partner` work as `user` in `openPhone` and `sendRequest`. */
export async function createDemoAccount(server: TestServer, pictureCount = PICTURE_COUNT) {
  const { owner, partner, ...demo } = await seedDemo(server, { pictureCount });
  await waitForIdleWorker(server);
  return {
    ...demo,
    owner: { ...owner.user, token: owner.token },
    partner: { ...partner.user, token: partner.token },
  };
}

export type DemoAccount = Awaited<ReturnType<typeof createDemoAccount>>;
