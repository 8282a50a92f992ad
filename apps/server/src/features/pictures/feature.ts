import type { Feature } from '../../feature';

export const picturesFeature: Feature = {};
