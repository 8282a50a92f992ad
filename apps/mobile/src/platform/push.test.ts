import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { nativePush } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { LOW: 4, DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { GRANTED: 'granted' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => undefined),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const CHANNEL_NAMES = { picture: 'Pictures', repeat: 'Repeats', warning: 'Warnings', share: 'Shares' };

function buildNotification(data: object) {
  return { request: { content: { data } } };
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['not yet asked on iOS', { status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  ['not yet asked on Android 13', { status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['switched off on Android 13', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps the permission when %s', async (_title, response, expectedPermission) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await nativePush.getPermission()).toBe(expectedPermission);
});

test('gives repeats an Android channel without sound', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await nativePush.configurePresentation(CHANNEL_NAMES);

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith('repeat', {
    name: 'Repeats',
    importance: Notifications.AndroidImportance.LOW,
  });
});

test.each([
  ['picture', true],
  ['repeat', false],
])('while the app is open, a push of kind %s has sound: %s', async (kind, shouldPlaySound) => {
  await nativePush.configurePresentation(CHANNEL_NAMES);
  const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(buildNotification({ kind }))).toMatchObject({
    shouldPlaySound,
    shouldShowList: true,
  });
});

test('reports the native token with its platform', () => {
  const listener = jest.fn();
  nativePush.subscribeToDevice(listener);
  const [emitToken] = notifications.addPushTokenListener.mock.lastCall;

  emitToken({ type: 'android', data: 'fcm:token' });

  expect(listener).toHaveBeenCalledWith({ platform: 'android', token: 'fcm:token' });
});

test('reports the link of the push that started the app, and clears it', () => {
  const listener = jest.fn();
  const notification = buildNotification({ deepLink: 'picture/1', kind: 'picture' });
  notifications.getLastNotificationResponse.mockReturnValue({ notification });

  nativePush.subscribeToOpenedLinks(listener);

  expect(listener).toHaveBeenCalledWith('picture/1');
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test('ignores a notification without a link', () => {
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValue({ notification: buildNotification({}) });

  nativePush.subscribeToOpenedLinks(listener);

  expect(listener).not.toHaveBeenCalled();
});
