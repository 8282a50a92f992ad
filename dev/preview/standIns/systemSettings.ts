import type { SystemSettings } from '@trail-camera/mobile/src/platform/systemSettings';
import { showToast } from '@trail-camera/mobile/src/ui';

export const previewSystemSettings: SystemSettings = {
  openAppSettings: async () => showToast("On a phone, this opens the app's system settings."),
};
