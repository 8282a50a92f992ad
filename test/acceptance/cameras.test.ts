import { toBuffer } from 'qrcode';
import { expectVisible } from '../browser/expectations';
import { openPhone } from '../browser/phone';
import { createPreviewServer } from '../browser/previewServer';
import {
  createDevicePicture,
  createOwnCameraFixture,
  createPairingFixture,
  DEVICE_ID,
} from '../server/deviceFactories';
import { waitUntil } from '../server/waitUntil';

const ORIGINAL_WIDTH = 1280;

async function openOwnCameraPicture() {
  const { server, owner } = await createOwnCameraFixture(createPreviewServer);
  const picture = await createDevicePicture(server, owner);
  return { server, page: await openPhone(server, { user: owner, path: `/picture/${picture.id}` }) };
}

async function answerFirstCommand({ backend }) {
  await backend.answerCommand(await waitUntil(() => backend.receivedCommands[0]));
}

test('acceptance check 7: "Load HD" becomes requested, then available, and the full image displays', async () => {
  const { server, page } = await openOwnCameraPicture();

  await page.getByRole('button', { name: 'Load HD' }).click();
  await expectVisible(page.getByText('HD requested'));
  await answerFirstCommand(server);

  await expectVisible(page.getByText('HD loaded'));
  await page.waitForFunction(
    (width) => [...document.images].find((image) => image.naturalWidth === width)?.checkVisibility(),
    ORIGINAL_WIDTH,
  );
  await expectVisible(page.getByText(/^Fox \d+\s%$/));
});

test('acceptance check 8: an interval of 3 s is refused, and 30 s is pending until confirmed', async () => {
  const { server, owner, camera } = await createOwnCameraFixture(createPreviewServer);
  const page = await openPhone(server, { user: owner, path: `/camera/${camera.id}` });

  await page.getByLabel('Interval').fill('3');
  await page.getByRole('button', { name: 'Save settings' }).click();
  await expectVisible(page.getByText('Enter 5 to 3600 seconds'));
  await page.getByLabel('Interval').fill('30');
  await page.getByRole('button', { name: 'Save settings' }).click();
  await expectVisible(page.getByText('Pending'));
  await answerFirstCommand(server);

  await expectVisible(page.getByText('Applied', { exact: true }));
  expect(server.backend.receivedCommands).toMatchObject([{ settings: { intervalSec: 30 } }]);
});

test('a camera is paired by its QR code', async () => {
  const { server, owner } = await createPairingFixture(createPreviewServer);
  server.backend.setAnswering(DEVICE_ID, true);
  const page = await openPhone(server, { user: owner, path: '/add-camera' });

  await page.getByRole('button', { name: 'Scan QR code' }).click();
  await page
    .getByLabel('QR code image')
    .setInputFiles({ name: 'label.png', mimeType: 'image/png', buffer: await toBuffer(DEVICE_ID) });
  await expectVisible(page.getByRole('button', { name: 'Scan QR code' }));
  await page.getByRole('button', { name: 'Pair camera' }).click();

  await expectVisible(page.getByText('Camera 1 is paired'));
});

test('a requested video arrives and plays', async () => {
  const { server, page } = await openOwnCameraPicture();

  await page.getByRole('button', { name: 'Video', exact: true }).click();
  await page.getByRole('button', { name: 'Request video' }).click();
  await expectVisible(page.getByText('Video requested'));
  await answerFirstCommand(server);

  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
});
