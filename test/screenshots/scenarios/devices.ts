import { expectHidden, expectVisible } from '../../browser/expectations';
import { enableAirplaneMode } from '../../browser/phone';
import {
  answerLastCommand,
  createDevicePicture,
  createOwnCameraFixture,
  createPairingFixture,
  DEVICE_ID,
  sendDeviceMessage,
} from '../../server/deviceFactories';
import { createMember } from '../../server/factories';
import { runSweeps } from '../../server/jobs';
import type { Scenario, ScenarioContext } from '../scenario';

/** The scenario's server exists before the device backend, so its gateway is redirected. */
function reuseServer(server: ScenarioContext['server']) {
  return async ({ deviceGateway }) => {
    Object.assign(server.deviceGateway, deviceGateway);
    return server;
  };
}

async function passTime(server, duration) {
  server.clock.advanceTime(duration);
  await runSweeps(server);
}

export const pairing: Scenario = async ({ server: previewServer, openPhone, t, capture }) => {
  const { server, owner } = await createPairingFixture(reuseServer(previewServer));
  const page = await openPhone({ user: owner, path: '/add-camera' });
  const press = (key: string) => page.getByRole('button', { name: t(key) }).click();
  const captureText = async (key: string, stateName: string) => {
    await expectVisible(page.getByText(t(key)));
    await capture(page, `pairing-${stateName}`);
  };

  await captureText('devices:pairing.scan', 'form');
  await press('devices:pairing.scan');
  await capture(page, 'pairing-scanner');
  await page.evaluate(() => localStorage.setItem('preview.cameraPermission', 'denied'));
  await page.reload();
  await press('devices:pairing.scan');
  await captureText('devices:scanner.refusedTitle', 'permission-refused');
  await page.getByLabel(t('devices:pairing.deviceId')).fill('AAAA');
  await press('cameras:form.submit.own');
  await captureText('devices:pairing.errors.invalid', 'invalid-id');

  await page.getByLabel(t('devices:pairing.deviceId')).fill('AAAA-BBBB-CCCC');
  await page.getByRole('radio', { name: t('devices:sim.other') }).click();
  await press('cameras:form.submit.own');
  await captureText('devices:pairing.errors.device_unknown', 'unknown-id');
  await page.getByLabel(t('devices:pairing.deviceId')).fill(DEVICE_ID);
  await press('cameras:form.submit.own');
  await captureText('devices:pairing.pendingTitle', 'pending');
  server.clock.advanceTime({ seconds: 30 });
  await captureText('devices:pairing.timeoutTitle', 'timeout');
  server.backend.setAnswering(DEVICE_ID, true);
  await press('common:retry');
  await captureText('cameras:added.own.message', 'done');
  await press('cameras:openCamera');
  await captureText('cameras:history.none', 'new-camera');

  await page.goto('/add-camera');
  await page.getByLabel(t('devices:pairing.deviceId')).fill(DEVICE_ID);
  await press('cameras:form.submit.own');
  await captureText('devices:pairing.errors.device_taken', 'taken-id');
};

export const settings: Scenario = async ({ server: previewServer, openPhone, t, capture }) => {
  const { server, owner, location, camera } = await createOwnCameraFixture(reuseServer(previewServer));
  const path = `/camera/${camera.id}`;
  let page = await openPhone({ user: owner, path });
  const saveInterval = async (text: string) => {
    await page.getByLabel(t('devices:settings.interval.label')).fill(text);
    await page.getByRole('button', { name: t('devices:settings.save') }).click();
  };
  const captureState = async (state: string, stateName = state) => {
    await expectVisible(page.getByText(t(`devices:settings.states.${state}`), { exact: true }));
    await page
      .getByRole('heading', { name: t('devices:settings.title') })
      .evaluate((element) => element.scrollIntoView());
    await capture(page, `settings-${stateName}`);
  };

  await saveInterval('3');
  await captureState('unset', 'invalid');
  await saveInterval('30');
  await expectVisible(page.getByText(t('devices:settings.sent')));
  await expectHidden(page.getByText(t('devices:settings.sent')));
  await captureState('pending');
  await passTime(server, { hours: 24 });
  await captureState('failed');
  await answerLastCommand(server);
  await captureState('applied');
  await enableAirplaneMode(page);
  await page.reload();
  await captureState('applied', 'offline');
  page = await openPhone({ user: await createMember(server, location, 'viewer'), path });
  await captureState('applied', 'viewer');
};

export const hdAndVideo: Scenario = async ({ server: previewServer, openPhone, t, capture }) => {
  const { server, owner } = await createOwnCameraFixture(reuseServer(previewServer));
  const picture = await createDevicePicture(server, owner, 'wild_boar-night-01.jpg');
  const page = await openPhone({ user: owner, path: `/picture/${picture.id}` });
  const press = (key: string) => page.getByRole('button', { name: t(key), exact: true }).click();
  const captureText = async (key: string, stateName: string) => {
    await expectVisible(page.getByText(t(key), { exact: true }));
    await capture(page, stateName);
  };

  await press('devices:hd.actions.none');
  await captureText('devices:hd.actions.requested', 'hd-requested');
  await passTime(server, { minutes: 10 });
  await captureText('devices:hd.actions.failed', 'hd-failed');
  await answerLastCommand(server);
  await captureText('devices:hd.actions.available', 'hd-available');

  await press('devices:video.actions.none');
  await captureText('devices:video.request', 'video-none');
  await press('devices:video.request');
  await captureText('devices:video.states.requested.title', 'video-requested');
  await sendDeviceMessage(server, { type: 'video' });
  await captureText('devices:video.states.uploading.title', 'video-uploading');
  await passTime(server, { hours: 1 });
  await captureText('devices:video.states.failed.title', 'video-failed');
  await answerLastCommand(server);
  await page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
  await capture(page, 'video-playing');
  await passTime(server, { days: 30 });
  await captureText('devices:video.states.cameraOffline.title', 'video-camera-offline');
  await sendDeviceMessage(server);
  await captureText('devices:video.states.expired.title', 'video-expired');
};
