import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { getTimestamp } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { pressByRole } from '@trail-camera/test/app/gallery';
import { findConfirmDialog, renderApp } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';
import { Linking } from 'react-native';

const MAILBOX = {
  address: 'cam-k7m2xq9d@in.trailcam.example',
  smtp: { host: 'in.trailcam.example', port: 587, username: 'cam-k7m2xq9d', password: 'h4tw9pz2r6nc' },
};

function buildEntry(overrides = {}) {
  return {
    id: 'message-1',
    receivedAt: getTimestamp(5),
    isProcessed: true,
    sender: 'camera@sender.example',
    subject: '',
    text: null,
    isCameraReport: true,
    hasStatusValues: false,
    pictureIds: [],
    duplicateCount: 0,
    problems: [],
    videos: [],
    rawMessageUrl: 'http://server.test/raw',
    ...overrides,
  };
}

async function renderCamera(subpath: string, messageLog) {
  const server = installFakeServer();
  server.on('GET', '/cameras/:cameraId/mailbox', () => MAILBOX);
  server.on('GET', '/cameras/:cameraId/messages', () => messageLog);
  return renderApp({ server, path: `camera/${server.cameras[0].id}${subpath}` });
}

describe('message log', () => {
  test.each([
    ['2 pictures', { pictureIds: ['a', 'b'] }],
    ['Status only', { hasStatusValues: true }],
    ['Duplicate skipped', { duplicateCount: 1 }],
    ['Link from an unknown host', { problems: [{ code: 'link_host_unknown', detail: 'vendor.example' }] }],
    [
      '1 picture · Picture larger than 15 MB',
      { pictureIds: ['a'], problems: [{ code: 'image_too_large', detail: 'big.jpg (17 MB)' }] },
    ],
  ])('says "%s"', async (title, overrides) => {
    await renderCamera('/messages', [buildEntry(overrides)]);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  test('shows the code of a forwarding confirmation without a tap', async () => {
    await renderCamera('/messages', [
      buildEntry({ isCameraReport: false, text: 'Confirmation code: 000111222' }),
    ]);

    expect(await screen.findByText('Confirmation code: 000111222')).toBeOnTheScreen();
  });

  test('downloads a video', async () => {
    await renderCamera('/messages', [
      buildEntry({ videos: [{ fileName: 'a.avi', url: 'http://server.test/a' }] }),
    ]);

    await pressByRole('button', 'Download a.avi');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('http://server.test/a'));
  });

  test('offers a retry if it does not load', async () => {
    await renderCamera('/messages', errorResponse('internal_error'));

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('camera detail', () => {
  test('shows the login on request', async () => {
    await renderCamera('', []);

    await pressByRole('button', 'Show mail server login');

    expect(await screen.findByText('h4tw9pz2r6nc')).toBeOnTheScreen();
  });

  test('shows the address after a start without a connection', async () => {
    const app = await renderCamera('', []);
    await screen.findByText(MAILBOX.address);
    app.unmount();
    app.server.isReachable = false;

    await renderApp({ ...app, path: `camera/${app.server.cameras[0].id}` });

    expect(await screen.findByText(MAILBOX.address)).toBeOnTheScreen();
  });

  test('shows the new password from the response to a confirmed regeneration', async () => {
    const { server } = await renderCamera('', []);
    await pressByRole('button', 'New password');
    const newMailbox = { ...MAILBOX, smtp: { ...MAILBOX.smtp, password: 'newpassword2' } };
    server.on('POST', '/cameras/:cameraId/mailbox/regeneration', () => newMailbox);
    server.on('GET', '/cameras/:cameraId/mailbox', () => errorResponse('internal_error'));

    await userEvent.press((await findConfirmDialog()).getByRole('button', { name: 'Create password' }));

    expect(await screen.findByText('newpassword2')).toBeOnTheScreen();
  });
});
