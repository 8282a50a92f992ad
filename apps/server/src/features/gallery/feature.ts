import type { Feature } from '../../feature';

export const galleryFeature: Feature = {};
