export { getEffectiveCapturedAt } from './captureTime';
export { getLocationDirectory, getPictureFileKey } from './fileKeys';
export { ingestPicture } from './ingestPicture';
export { findPictureView, getPictureViewsById, type ViewDependencies } from './pictureViews';
export { findPicture, getPicture, type PictureRow, updatePicture } from './queries';
export { saveAnalysis } from './saveAnalysis';
