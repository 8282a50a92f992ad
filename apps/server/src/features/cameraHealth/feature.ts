import type { Feature } from '../../feature';

export const cameraHealthFeature: Feature = {};
