import type { Feature } from '../../feature';

export const sharingFeature: Feature = {};
