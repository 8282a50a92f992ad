import { act, screen, waitFor } from '@testing-library/react-native';
import { MAX_IMAGE_BYTES } from '@trail-camera/contract/limits';
import { buildLocation } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { buildPickedFile } from '@trail-camera/test/app/fakes/filePicker';
import { pressByRole } from '@trail-camera/test/app/gallery';
import { findConfirmDialog, renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse, neverRespond } from '@trail-camera/test/app/responses';

const IMPORT_PATH = '/cameras/:cameraId/imports';

function acceptFile() {
  return { pictureId: 'picture', isDuplicate: false };
}

/** `handlerByFileName` holds the answers that differ from a plain success. */
async function startImport(files, handlerByFileName = {}) {
  const server = installFakeServer();
  server.on('POST', IMPORT_PATH, ({ query }) => (handlerByFileName[String(query.fileName)] ?? acceptFile)());
  const { services } = await renderApp({ server, path: `camera/${server.cameras[0].id}/import` });
  services.filePicker.files = files;
  await pressByRole('button', 'SD card or files');
  const listUploadedNames = () =>
    server.requests.filter(({ path }) => path.endsWith('/imports')).map(({ query }) => query.fileName);
  return { server, listUploadedNames };
}

function buildFiles(...names: string[]) {
  return names.map((name) => buildPickedFile(name));
}

test('uploads every picked file and says when it is finished', async () => {
  const { listUploadedNames } = await startImport(buildFiles('1.jpg', '2.jpg', '3.jpg', '4.jpg'));

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  expect(screen.getByText('4 of 4')).toBeOnTheScreen();
  expect(listUploadedNames()).toEqual(['1.jpg', '2.jpg', '3.jpg', '4.jpg']);
});

test('names a file that the server cannot read, and finishes the others', async () => {
  await startImport(buildFiles('bad.jpg', 'good.jpg'), { 'bad.jpg': () => errorResponse('image_invalid') });

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  expect(screen.getByText('bad.jpg')).toBeOnTheScreen();
  expect(screen.getByText('Not a readable JPEG or PNG')).toBeOnTheScreen();
});

test('skips a file above the size limit without uploading it', async () => {
  const { listUploadedNames } = await startImport([
    buildPickedFile('big.jpg', { sizeBytes: MAX_IMAGE_BYTES + 1 }),
  ]);

  expect(await screen.findByText(/Larger than 15 MB/)).toBeOnTheScreen();
  expect(listUploadedNames()).toEqual([]);
});

test('retries only the files that are missing after a server failure', async () => {
  const { server, listUploadedNames } = await startImport(buildFiles('1.jpg', '2.jpg'), {
    '2.jpg': () => errorResponse('internal_error'),
  });
  await screen.findByText('Import stopped');
  server.on('POST', IMPORT_PATH, acceptFile);

  await pressByRole('button', 'Try again');

  expect(await screen.findByText('Import finished')).toBeOnTheScreen();
  expect(listUploadedNames()).toEqual(['1.jpg', '2.jpg', '2.jpg']);
});

test('cancels an upload in flight and offers to continue', async () => {
  await startImport(buildFiles('1.jpg', '2.jpg'), { '2.jpg': neverRespond });
  await screen.findByText('1 of 2');

  await pressByRole('button', 'Cancel');

  expect(await screen.findByRole('button', { name: 'Continue' })).toBeOnTheScreen();
});

test('does not upload a file that was being read when the import was cancelled', async () => {
  let finishReading;
  const readBytes = () => new Promise<ArrayBuffer>((resolve) => (finishReading = resolve));
  const { listUploadedNames } = await startImport([buildPickedFile('1.jpg', { readBytes })]);
  await pressByRole('button', 'Cancel');

  await act(async () => finishReading(new ArrayBuffer(3)));

  expect(await screen.findByText('Import stopped')).toBeOnTheScreen();
  expect(listUploadedNames()).toEqual([]);
});

test('discards a selection that arrives after the screen was left', async () => {
  let finishPicking;
  const file = buildPickedFile('1.jpg');
  const { listUploadedNames } = await startImport(new Promise((resolve) => (finishPicking = resolve)));
  await pressByRole('button', 'Back');

  await act(async () => finishPicking([file]));

  expect(file.release).toHaveBeenCalled();
  expect(listUploadedNames()).toEqual([]);
});

test('asks before leaving with pictures that are not uploaded', async () => {
  await startImport(buildFiles('1.jpg', '2.jpg'), { '2.jpg': neverRespond });
  await screen.findByText('1 of 2');

  await pressByRole('button', 'Back');

  expect((await findConfirmDialog()).getByText(/1 picture is not uploaded yet/)).toBeOnTheScreen();
});

test('releases the temporary copies when the screen is left', async () => {
  const file = buildPickedFile('1.jpg');
  await startImport([file]);
  await screen.findByText('Import finished');

  await pressByRole('button', 'Back');

  await waitFor(() => expect(file.release).toHaveBeenCalled());
});

test('offers a viewer no import', async () => {
  const server = installFakeServer({ locations: [buildLocation({ role: 'viewer' })] });

  await renderApp({ server, path: `camera/${server.cameras[0].id}/import` });

  expect(await screen.findByText('Only the owner and managers can import pictures.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'SD card or files' })).toBeNull();
});
