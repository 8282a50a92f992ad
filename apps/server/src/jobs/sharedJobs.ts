import type { Job } from './job';

// Jobs that one feature enqueues and another handles. A feature's private jobs stay in its directory.

type PicturePayload = { pictureId: string };

/** One attempt and three retries. */
export const analyzePictureJob: Job<PicturePayload> = {
  name: 'analyzePicture',
  pool: 'recognition',
  maxAttempts: 4,
};

export const sendAlertsJob: Job<PicturePayload> = { name: 'sendAlerts', pool: 'alert', maxAttempts: 10 };

export const sendBatteryWarningsJob: Job<{ cameraId: string }> = {
  name: 'sendBatteryWarnings',
  pool: 'alert',
  maxAttempts: 10,
};

export const unpairDeviceJob: Job<{ deviceId: string }> = {
  name: 'unpairDevice',
  pool: 'background',
  maxAttempts: 15,
};

export const deleteDirectoryJob: Job<{ directory: string }> = {
  name: 'deleteDirectory',
  pool: 'background',
  maxAttempts: 25,
};
