export { findCameraView } from './cameraViews';
export { createCamera, insertCamera } from './createCamera';
export {
  type CameraRow,
  findCamera,
  findCameraByDeviceId,
  getAuthorizedCamera,
  getCamera,
  getCameraTimezone,
  lockCamera,
} from './queries';
export { recordCameraReport } from './recordCameraReport';
export { removeLocationCameras } from './removeCameras';
