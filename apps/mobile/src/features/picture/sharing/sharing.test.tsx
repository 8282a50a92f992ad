import { randomUUID } from 'node:crypto';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildPicture } from '@trail-camera/test/app/factories';
import { goOffline, pressByRole } from '@trail-camera/test/app/gallery';
import { renderPicture } from '@trail-camera/test/app/picture';
import { expectToast, findConfirmDialog } from '@trail-camera/test/app/renderApp';
import { errorResponse } from '@trail-camera/test/app/responses';

async function chooseShareOption(title) {
  await pressByRole('button', 'Share');
  await pressByRole('button', new RegExp(`^${title}`));
}

async function openPartnerSheet(partnerNames) {
  const app = await renderPicture(buildPicture());
  const partners = partnerNames.map((displayName) => ({ userId: randomUUID(), displayName, role: 'viewer' }));
  const owner = { userId: app.server.user.id, displayName: 'Anna', role: 'owner' };
  app.server.on('GET', '/locations/:locationId/members', () => [owner, ...partners]);
  await chooseShareOption('Send to partners');
  return app;
}

describe('to the phone', () => {
  test('saves the HD image', async () => {
    const { services } = await renderPicture(buildPicture());

    await chooseShareOption('Save to phone');

    await expectToast('Saved to your photos');
    expect(services.photoLibrary.savedImages).toMatchObject([{ uri: expect.stringContaining('_hd_') }]);
  });

  test('shares the stored preview while offline', async () => {
    const app = await renderPicture(buildPicture());
    await screen.findByText('Fox 90 %');
    await goOffline(app);

    await chooseShareOption('Share with another app');

    await waitFor(() =>
      expect(app.services.systemShare.sharedImages).toMatchObject([
        { uri: expect.stringContaining('_preview_') },
      ]),
    );
  });

  test('leads to the settings after a refused permission', async () => {
    const { services } = await renderPicture(buildPicture());
    services.photoLibrary.isPermissionGranted = false;
    await chooseShareOption('Save to phone');

    await userEvent.press((await findConfirmDialog()).getByRole('button', { name: 'Open settings' }));

    expect(services.systemSettings.openAppSettings).toHaveBeenCalled();
  });
});

describe('with partners', () => {
  test('offers an invite if there is none', async () => {
    await openPartnerSheet([]);

    expect(await screen.findByRole('button', { name: 'Invite a partner' })).toBeOnTheScreen();
  });

  test('asks for a recipient', async () => {
    await openPartnerSheet(['Jonas']);

    await pressByRole('button', 'Send');

    expect(await screen.findByText('Choose at least one partner.')).toBeOnTheScreen();
  });

  test('keeps the note after a refusal', async () => {
    const { server } = await openPartnerSheet(['Jonas']);
    server.on('POST', '/pictures/:pictureId/shares', () => errorResponse('rate_limited'));
    await pressByRole('checkbox', /Jonas/);
    await userEvent.paste(screen.getByLabelText('Note (optional)'), 'The old fox');

    await pressByRole('button', 'Send');

    await screen.findByText('Too many attempts. Try again in a few minutes.');
    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('The old fox');
  });
});
