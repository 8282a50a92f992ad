import type { Push } from '@trail-camera/mobile/src/platform/push';

export const previewPush: Push = {};
