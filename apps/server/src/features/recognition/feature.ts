import type { Feature } from '../../feature';

export const recognitionFeature: Feature = {};
