export { findCameraView } from './cameraViews';
export { createCamera } from './createCamera';
export { type CameraRow, getCamera } from './queries';
export { recordCameraReport } from './recordCameraReport';
