import { readFile } from 'node:fs/promises';
import { readDemoFile } from '@trail-camera/dev/demoPictures';
import { callApi, HUNTER_PASSWORD, registerHunter } from '@trail-camera/test/deployment/apiClient';
import {
  countFinishedPictures,
  createDeployment,
  waitForIdleQueue,
} from '@trail-camera/test/deployment/deployment';
import { buildServer, BUNDLE_PATH, spawnServerProcess } from '@trail-camera/test/deployment/serverProcess';
import { deliverPicture, encodeAttachment } from '@trail-camera/test/deployment/smtpClient';
import { registerCleanup } from '@trail-camera/test/server/cleanup';
import { connectLiveClient } from '@trail-camera/test/server/liveClient';
import { writeTinyModels } from '@trail-camera/test/server/recognitionFactories';
import { waitUntil } from '@trail-camera/test/server/waitUntil';

// These tests run the built bundle in processes of its own, with the production adapters.
jest.setTimeout(90_000);

beforeAll(buildServer);

async function createTinyDeployment() {
  return createDeployment(await writeTinyModels());
}

async function sendPicture(server, hunter) {
  return deliverPicture(
    server.smtpPort,
    hunter.camera.address,
    encodeAttachment(await readDemoFile('fox-night-01.jpg')),
  );
}

/** Sends a picture whose analysis cannot be stored until `releaseAnalysis` is called. */
async function startBlockedAnalysis(deployment, server) {
  const hunter = await registerHunter(server);
  const client = await deployment.pool.connect();
  registerCleanup(() => client.release(true));
  await client.query('begin; lock detections in share mode');
  await sendPicture(server, hunter);
  await waitUntil(async () => {
    const { rowCount } = await deployment.pool.query(
      `select from pg_stat_activity where datname = current_database() and wait_event = 'relation'`,
    );
    return rowCount;
  });
  return { releaseAnalysis: () => client.query('rollback') };
}

test('the bundle holds no code from dev/ or test/', async () => {
  const { sources } = JSON.parse(await readFile(`${BUNDLE_PATH}.map`, 'utf8'));

  expect(sources.filter((source) => !/^\.\.\/(src|\.\.\/\.\.\/packages\/contract)\//.test(source))).toEqual(
    [],
  );
});

test.each([
  ['SIGNING_SECRET is required', { SIGNING_SECRET: undefined }],
  ['lacks MDV6-apa-rtdetr-c.onnx and deepfaune-europe-v1-4.onnx', { MODEL_MANIFEST: undefined }],
  ['FILE_DIRECTORY or S3_BUCKET is not writable', { FILE_DIRECTORY: `${__filename}/files` }],
])('refuses to start with the message: %s', async (message, overrides) => {
  const { environment } = await createTinyDeployment();

  const server = spawnServerProcess({ ...environment, ...overrides });

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput()).toContain(message);
});

test('logs JSON lines without passwords, tokens or signatures', async () => {
  const deployment = await createTinyDeployment();
  const server = await deployment.startProcess();
  const hunter = await registerHunter(server);
  await sendPicture(server, hunter);
  await waitUntil(() => countFinishedPictures(deployment));
  const { pictures } = await callApi(hunter, 'GET', '/pictures');
  const previewUrl = new URL(pictures[0].files.preview.url, server.url);

  await fetch(previewUrl);
  await server.kill('SIGTERM');

  const lines = server.getOutput().trim().split('\n');
  const secrets = [HUNTER_PASSWORD, hunter.token, hunter.pushToken, previewUrl.searchParams.get('signature')];
  expect(lines.map((line) => JSON.parse(line).msg)).toContain('request completed');
  expect(secrets.filter((secret) => server.getOutput().includes(secret))).toEqual([]);
});

describe('with two API processes, an SMTP process and two workers that start together on an empty database', () => {
  async function startCluster() {
    const deployment = await createTinyDeployment();
    const [firstApi, secondApi, smtp] = await Promise.all(
      ['api', 'api', 'smtp', 'worker', 'worker'].map((role) => deployment.startProcess({ ROLES: role })),
    );
    return { deployment, firstApi, secondApi, smtp, hunter: await registerHunter(firstApi) };
  }

  test('the clients of both API processes see the analysis live', async () => {
    const { firstApi, secondApi, smtp, hunter } = await startCluster();
    const clients = [await connectLiveClient(firstApi, hunter), await connectLiveClient(secondApi, hunter)];

    await sendPicture(smtp, hunter);

    const events = await Promise.all(
      clients.map((client) =>
        client.waitForEvent('picture.upserted', ({ picture }) => picture.analysisState === 'done'),
      ),
    );
    expect(events[0].picture.id).toBe(events[1].picture.id);
  });

  test('a picture gives a single alert', async () => {
    const { deployment, smtp, hunter } = await startCluster();

    await sendPicture(smtp, hunter);

    await waitForIdleQueue(deployment);
    expect(deployment.pushes).toMatchObject([{ token: hunter.pushToken }]);
  });
});

test('finishes a running job on SIGTERM and exits with code 0', async () => {
  const deployment = await createTinyDeployment();
  const server = await deployment.startProcess();
  const { releaseAnalysis } = await startBlockedAnalysis(deployment, server);

  const exitCode = server.kill('SIGTERM');
  await waitUntil(() => server.getOutput().includes('server stopping'));
  await releaseAnalysis();

  expect(await exitCode).toBe(0);
  expect((await deployment.pool.query('select analysis_state from pictures')).rows).toEqual([
    { analysis_state: 'done' },
  ]);
});

test("runs a killed worker's job again after the lock timeout", async () => {
  const deployment = await createTinyDeployment();
  const server = await deployment.startProcess();
  const { releaseAnalysis } = await startBlockedAnalysis(deployment, server);
  await server.kill('SIGKILL');
  await releaseAnalysis();

  await deployment.startProcess({ ROLES: 'worker', JOB_LOCK_TIMEOUT_MS: '2000' });

  await waitForIdleQueue(deployment);
  expect(deployment.pushes).toHaveLength(1);
});

test('finishes a job whose database connection was cut, without a restart', async () => {
  const deployment = await createTinyDeployment();
  const server = await deployment.startProcess({ JOB_LOCK_TIMEOUT_MS: '2000' });
  const { releaseAnalysis } = await startBlockedAnalysis(deployment, server);

  await deployment.cutConnections();
  await releaseAnalysis();

  await waitForIdleQueue(deployment);
  expect(deployment.pushes).toHaveLength(1);
});
