import { expectCount, expectInViewport, expectVisible } from '../browser/expectations';
import { getTile } from '../browser/gallery';
import { openPhone } from '../browser/phone';
import { createPreviewServer } from '../browser/previewServer';
import { createCameraFixture, createMember, createPicture } from '../server/factories';
import { fetchPicture } from '../server/pictureFactories';
import { waitUntil } from '../server/waitUntil';

const STAGE_CENTRE = { x: 195, y: 200 };

let server, owner, location, camera;

beforeEach(async () => {
  server = await createPreviewServer({ hasWorker: false });
  ({ owner, location, camera } = await createCameraFixture(server));
});

function addPicture(fileName, minutesAgo = 0) {
  return createPicture(server, camera, fileName, { receivedAt: new Date(Date.now() - minutesAgo * 60_000) });
}

function getCurrentBoxes(page) {
  return page.getByTestId('currentPage').getByTestId('detectionBox');
}

async function openPicture(pictureId, user = owner) {
  const page = await openPhone(server, { user, hasTouch: true, path: `/picture/${pictureId}` });
  await expectVisible(getCurrentBoxes(page));
  return page;
}

async function swipeLeft(page) {
  await page.mouse.move(370, STAGE_CENTRE.y);
  await page.mouse.down();
  await page.mouse.move(20, STAGE_CENTRE.y, { steps: 10 });
  await page.mouse.up();
}

/** Moves two fingers from 40 to 120 points apart. */
async function pinchOpen(page) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (offset) =>
    [-offset, offset].map((x, id) => ({ id, x: STAGE_CENTRE.x + x, y: STAGE_CENTRE.y }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(20) });
  for (let offset = 22; offset <= 60; offset += 2) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(offset),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function getBoxWidth(page) {
  return (await getCurrentBoxes(page).boundingBox()).width;
}

function expectTitle(page, title) {
  return expectVisible(page.getByRole('heading', { name: title, exact: true }));
}

test("one box is corrected through its hunters' name", async () => {
  const pictureId = await addPicture('wild_boar-night-02.jpg');
  const page = await openPicture(pictureId);

  await page.getByRole('button', { name: 'Correct' }).click();
  await page.getByRole('radio', { name: 'Box 1: Wild boar' }).click();
  await page.getByRole('textbox', { name: 'Search species' }).fill('rehwild');
  await page.getByRole('radio', { name: 'Roe deer' }).click();

  await expectTitle(page, '3 × Wild boar, Roe deer');
  await waitUntil(async () =>
    (await fetchPicture(server, owner, pictureId)).detections.some(
      ({ speciesCode }) => speciesCode === 'roe_deer',
    ),
  );
});

test('the strip shows the series, a late picture included, and switches within it', async () => {
  const pictureId = await addPicture('fox-night-01.jpg', 0);
  await addPicture('badger-night-01.jpg', 16);
  await addPicture('hare-night-01.jpg', 40);
  const page = await openPicture(pictureId);

  await addPicture('fox-night-02.jpg', 8);
  await expectCount(page.getByRole('tab', { name: 'in the series' }), 3);
  await page.getByRole('tab', { name: 'Picture 3 of 3' }).click();

  await expectTitle(page, 'Badger');
});

test("a swipe shows the gallery's next picture", async () => {
  await addPicture('fox-night-01.jpg', 0);
  await addPicture('badger-night-01.jpg', 60);
  const page = await openPhone(server, { user: owner });
  await getTile(page, 'Fox').click();
  await expectVisible(getCurrentBoxes(page));

  await swipeLeft(page);

  await expectTitle(page, 'Badger');
});

test('a box follows a double-tap zoom, which outlasts the arrival of the HD image', async () => {
  const page = await openPicture(await addPicture('fox-night-01.jpg'));
  const initialWidth = await getBoxWidth(page);

  await page.mouse.dblclick(STAGE_CENTRE.x, STAGE_CENTRE.y);

  await expectVisible(page.getByText('HD', { exact: true }));
  await waitUntil(async () => Math.round((await getBoxWidth(page)) / initialWidth) === 4);
});

test('a label stays on the screen when a zoom moves the corner of its box off it', async () => {
  const page = await openPicture(await addPicture('fox-night-01.jpg'));
  const { x, y, width, height } = await getCurrentBoxes(page).boundingBox();

  await page.mouse.dblclick(x + 0.9 * width, y + height / 2);

  await waitUntil(async () => (await getBoxWidth(page)) > 3.99 * width);
  expect((await getCurrentBoxes(page).boundingBox()).x).toBeLessThan(0);
  await expectInViewport(page.getByTestId('currentPage').getByText(/^Fox \d+\s%$/));
});

test('a pinch enlarges the picture with its box', async () => {
  const page = await openPicture(await addPicture('fox-night-01.jpg'));
  const initialWidth = await getBoxWidth(page);

  await pinchOpen(page);

  await expectVisible(page.getByRole('button', { name: 'Exit full screen' }));
  await waitUntil(async () => (await getBoxWidth(page)) > 1.5 * initialWidth);
});

test('a partner receives a shared picture with its note', async () => {
  const partner = await createMember(server, location, 'viewer');
  const pictureId = await addPicture('fox-night-01.jpg');
  const [page, partnerPage] = await Promise.all([openPicture(pictureId), openPicture(pictureId, partner)]);

  await page.getByRole('button', { name: 'Share', exact: true }).click();
  await page.getByRole('button', { name: 'Send to partners' }).click();
  await page.getByRole('checkbox', { name: partner.displayName }).click();
  await page.getByRole('textbox', { name: 'Note (optional)' }).fill('Back at the <old> oak');
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expectVisible(partnerPage.getByText(`${owner.displayName} shared this with you`));
  await expectVisible(partnerPage.getByText('Back at the <old> oak'));
});
