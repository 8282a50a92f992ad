import { screen } from '@testing-library/react-native';
import { buildCamera, buildLocation } from '@trail-camera/test/app/factories';
import { installFakeServer } from '@trail-camera/test/app/fakeServer';
import { emitEvent, goOffline } from '@trail-camera/test/app/gallery';
import { renderApp } from '@trail-camera/test/app/renderApp';

const renderCameras = (data) => renderApp({ path: 'cameras', server: installFakeServer(data) });

test('a row names its warning and values in words', async () => {
  await renderCameras({
    cameras: [buildCamera({ batteryPct: 14, signalBars: 0, sdUsedMb: 6349, sdTotalMb: 32_768 })],
  });

  expect(
    await screen.findByLabelText(
      'Old oak, Forest edge · 5 min ago, Battery low, Battery 14 %, Signal 0 of 5, SD card 6.2 of 32 GB',
    ),
  ).toBeVisible();
});

test.each([{}, { batteryPct: 50, signalBars: 3 }])(
  'with %j, what was never sent reads "Not reported"',
  async (values) => {
    await renderCameras({ cameras: [buildCamera(values)] });

    expect(await screen.findByText('Not reported')).toBeVisible();
  },
);

test('a camera that goes silent moves to "Needs attention" live', async () => {
  const { server } = await renderCameras({ cameras: [buildCamera()] });
  await screen.findByRole('heading', { name: 'Online' });

  await emitEvent(server, { type: 'camera.upserted', camera: buildCamera({ status: 'silent' }) });

  expect(await screen.findByRole('heading', { name: 'Needs attention' })).toBeVisible();
  expect(screen.getByText('Not reporting')).toBeVisible();
});

test('shows the cached cameras after a restart without a connection', async () => {
  const app = await renderCameras({ cameras: [buildCamera()] });
  await screen.findByText('Old oak');
  await goOffline(app);
  app.unmount();

  await renderApp({ ...app, path: 'cameras' });

  expect(await screen.findByText('Old oak')).toBeVisible();
});

test('a viewer is not offered to add a camera', async () => {
  await renderCameras({ cameras: [], locations: [buildLocation({ role: 'viewer' })] });

  expect(await screen.findByText(/as soon as your partners add them/)).toBeVisible();
  expect(screen.queryByLabelText('Add camera')).toBeNull();
});
