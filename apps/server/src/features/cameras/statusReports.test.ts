import { fetchCamera } from '@trail-camera/test/server/deviceFactories';
import { createCamera, createCameraFixture } from '@trail-camera/test/server/factories';
import { fetchBody } from '@trail-camera/test/server/requests';
import { createTestServer, type TestServer } from '@trail-camera/test/server/testServer';
import { recordCameraReport } from './recordCameraReport';

const NO_VALUES = { batteryPct: null, signalBars: null, sdUsedMb: null, sdTotalMb: null };

let server: TestServer;
let owner, location, camera;

beforeEach(async () => {
  server = await createTestServer();
  ({ owner, location, camera } = await createCameraFixture(server));
});

function recordReport(time: string, values = {}, cameraId = camera.id) {
  const report = { cameraId, reportedAt: new Date(time), values: { ...NO_VALUES, ...values } };
  return server.database.transaction().execute((transaction) => recordCameraReport(transaction, report));
}

const fetchHistory = () => fetchBody(server, owner, 'GET', `/api/cameras/${camera.id}/status-history`);

test('a report without a value keeps the previous one', async () => {
  await recordReport('2026-11-01T10:00Z', { batteryPct: 80, signalBars: 4 });

  await recordReport('2026-11-01T11:00Z', { signalBars: 0 });

  expect(await fetchCamera(server, owner, camera.id)).toMatchObject({
    status: 'online',
    batteryPct: 80,
    signalBars: 0,
    sdUsedMb: null,
  });
});

test('an older report that is processed late overwrites nothing', async () => {
  await recordReport('2026-11-01T11:00Z', { batteryPct: 70 });

  await recordReport('2026-11-01T10:00Z', { batteryPct: 80, signalBars: 4 });

  expect(await fetchCamera(server, owner, camera.id)).toMatchObject({
    lastReportAt: '2026-11-01T11:00:00.000Z',
    batteryPct: 70,
    signalBars: 4,
  });
});

test('a late report supplies its values if the newer report had none', async () => {
  await recordReport('2026-11-01T09:00Z', { batteryPct: 90 });
  await recordReport('2026-11-01T11:00Z');

  await recordReport('2026-11-01T10:00Z', { batteryPct: 80 });

  expect(await fetchCamera(server, owner, camera.id)).toMatchObject({ batteryPct: 80 });
});

test('a camera without a modem never turns online', async () => {
  const manualCamera = await createCamera(server, owner, location, { kind: 'manual' });

  await recordReport('2026-11-01T10:00Z', { batteryPct: 80 }, manualCamera.id);

  expect(await fetchCamera(server, owner, manualCamera.id)).toMatchObject({ status: null, batteryPct: null });
});

test('the history holds the newest values of each four-hour period, oldest first', async () => {
  await recordReport('2026-11-01T12:30Z', { batteryPct: 70 });
  await recordReport('2026-11-01T11:00Z', { batteryPct: 75 });
  await recordReport('2026-11-01T08:00Z', { batteryPct: 80, signalBars: 4 });

  expect(await fetchHistory()).toEqual([
    { ...NO_VALUES, reportedAt: '2026-11-01T11:00:00.000Z', batteryPct: 75, signalBars: 4 },
    { ...NO_VALUES, reportedAt: '2026-11-01T12:30:00.000Z', batteryPct: 70 },
  ]);
});

test('the history ends 30 days before the newest report', async () => {
  await recordReport('2026-10-01T10:00Z', { batteryPct: 90 });
  await recordReport('2026-10-02T10:00Z', { batteryPct: 89 });

  await recordReport('2026-11-01T10:00Z', { batteryPct: 60 });

  expect(await fetchHistory()).toMatchObject([{ batteryPct: 89 }, { batteryPct: 60 }]);
});

test('simultaneous reports leave one history row with the newest value', async () => {
  await Promise.all(
    [1, 5, 3, 2, 4].map((minute) => recordReport(`2026-11-01T10:0${minute}Z`, { batteryPct: minute })),
  );

  expect(await fetchHistory()).toMatchObject([{ batteryPct: 5 }]);
});
