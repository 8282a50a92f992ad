import type { Push, PushPermission } from '@trail-camera/mobile/src/platform/push';

/** Set this key in `localStorage` to `requestable` or `denied` to see those states. */
const PERMISSION_KEY = 'pushPermission';
const TOKEN_KEY = 'pushToken';

function getToken(): string {
  const token = localStorage.getItem(TOKEN_KEY) ?? `preview-${crypto.randomUUID()}`;
  localStorage.setItem(TOKEN_KEY, token);
  return token;
}

/** Registers a token, so that the server sends pushes. The simulator page shows them and links to the app. */
export const previewPush: Push = {
  getPermission: async () => (localStorage.getItem(PERMISSION_KEY) as PushPermission | null) ?? 'granted',
  async requestPermission() {
    localStorage.removeItem(PERMISSION_KEY);
    return 'granted';
  },
  configurePresentation: () => Promise.resolve(),
  subscribeToDevice(listener) {
    listener({ platform: 'ios', token: getToken() });
    return () => undefined;
  },
  subscribeToOpenedLinks: () => () => undefined,
  unregister: async () => localStorage.removeItem(TOKEN_KEY),
};
