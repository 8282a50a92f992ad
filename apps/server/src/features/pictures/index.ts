export { attachHdImage, attachVideo } from './attachments';
export { getEffectiveCapturedAt } from './captureTime';
export { getLocationDirectory, getPictureFileKey } from './fileKeys';
export { detectNight } from './images/detectNight';
export { detectImageFormat, type ImageInfo, inspectImage } from './images/inspectImage';
export { openImage } from './images/openImage';
export { type IncomingPicture, ingestPicture, type IngestResult } from './ingestPicture';
export { getLatestPictureViews } from './latestPictures';
export { findPictureView, getPictureView, getPictureViewsById, type ViewDependencies } from './pictureViews';
export {
  findPicture,
  getPermittedPicture,
  getPicture,
  lockPicture,
  type PictureRow,
  updatePicture,
} from './queries';
export { type Analysis, type ModelDetection, saveAnalysis } from './saveAnalysis';
export { copySpeciesToList } from './speciesChanges';
