import { randomUUID } from 'node:crypto';
import { registerCleanup } from '@trail-camera/test/server/cleanup';
import { findFreePort } from '@trail-camera/test/server/freePort';
import { startApnsServer, startFcmServer } from '@trail-camera/test/server/pushProviders';
import { createPushSender } from './createPushSender';

const IPHONE = { platform: 'ios', token: 'ab12'.repeat(16) };
const ANDROID_PHONE = { platform: 'android', token: 'instance:token' };
const MESSAGE = {
  kind: 'picture',
  title: 'Fox – Forest edge',
  body: 'Old oak · 23:00',
  deepLink: 'picture/1',
  imageUrl: 'https://app.example/image',
  collapseKey: randomUUID(),
};

function sendPush(options, device, overrides = {}) {
  const sender = createPushSender(options);
  registerCleanup(() => sender.close());
  return sender.sendPush(device, { ...MESSAGE, ...overrides });
}

function buildFcmError(status: number, errorCode: string) {
  const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
  return { status, body: { error: { code: status, message: errorCode, details } } };
}

test('rejects a push for a platform without a provider', async () => {
  await expect(sendPush({}, IPHONE)).rejects.toThrow('platform "ios"');
});

describe('APNs', () => {
  test('gets an alert with sound, the image for the extension and the data for the app', async () => {
    const { options, requests } = await startApnsServer();

    const result = await sendPush({ apns: options }, IPHONE);

    expect(result).toBe('sent');
    expect(requests[0].payload).toEqual({
      aps: { alert: { title: MESSAGE.title, body: MESSAGE.body }, sound: 'default', 'mutable-content': 1 },
      body: { deepLink: 'picture/1', kind: 'picture' },
      imageUrl: MESSAGE.imageUrl,
    });
  });

  test('gets a repeat without sound, under the collapse id', async () => {
    const { options, requests } = await startApnsServer();

    await sendPush({ apns: options }, IPHONE, { kind: 'repeat' });

    expect(requests[0].headers['apns-collapse-id']).toBe(MESSAGE.collapseKey);
    expect(requests[0].payload.aps).toEqual({
      alert: expect.anything(),
      'interruption-level': 'passive',
      'mutable-content': 1,
    });
  });

  test('status 410 marks the token invalid', async () => {
    const { options } = await startApnsServer({ status: 410, body: { reason: 'Unregistered' } });

    expect(await sendPush({ apns: options }, IPHONE)).toBe('tokenInvalid');
  });

  test.each([
    [400, 'BadDeviceToken'],
    [503, 'ServiceUnavailable'],
  ])('status %s rejects after one attempt', async (status, reason) => {
    const { options, requests } = await startApnsServer({ status, body: { reason } });

    await expect(sendPush({ apns: options }, IPHONE)).rejects.toThrow(reason);

    expect(requests).toHaveLength(1);
  });

  test('an unreachable server rejects', async () => {
    const { options } = await startApnsServer();
    const url = `https://127.0.0.1:${await findFreePort()}`;

    await expect(sendPush({ apns: { ...options, url } }, IPHONE)).rejects.toThrow('APNs request failed');
  });
});

describe('FCM', () => {
  test('gets a notification with its image, channel and tag, and the data for the app', async () => {
    const { options, messages } = await startFcmServer();

    const result = await sendPush({ fcm: options }, ANDROID_PHONE);

    expect(result).toBe('sent');
    expect(messages[0]).toMatchObject({
      token: ANDROID_PHONE.token,
      notification: { title: MESSAGE.title, body: MESSAGE.body },
      data: { deepLink: 'picture/1', kind: 'picture' },
      android: { notification: { channel_id: 'picture', image: MESSAGE.imageUrl, tag: MESSAGE.collapseKey } },
    });
  });

  test('gets a repeat on the silent channel', async () => {
    const { options, messages } = await startFcmServer();

    await sendPush({ fcm: options }, ANDROID_PHONE, { kind: 'repeat' });

    expect(messages[0].android.notification).toMatchObject({ channel_id: 'repeat', default_sound: false });
  });

  test('one access token serves several pushes', async () => {
    const { options, accessTokens } = await startFcmServer();
    const sender = createPushSender({ fcm: options });

    await sender.sendPush(ANDROID_PHONE, MESSAGE);
    await sender.sendPush(ANDROID_PHONE, MESSAGE);

    expect(accessTokens).toHaveLength(1);
  });

  test('UNREGISTERED marks the token invalid', async () => {
    const { options } = await startFcmServer(buildFcmError(404, 'UNREGISTERED'));

    expect(await sendPush({ fcm: options }, ANDROID_PHONE)).toBe('tokenInvalid');
  });

  test.each([
    [400, 'INVALID_ARGUMENT'],
    [503, 'UNAVAILABLE'],
  ])('status %s rejects after one attempt', async (status, errorCode) => {
    const { options, messages } = await startFcmServer(buildFcmError(status, errorCode));

    await expect(sendPush({ fcm: options }, ANDROID_PHONE)).rejects.toThrow(errorCode);

    expect(messages).toHaveLength(1);
  });
});
