import type { Feature } from '../../feature';

export const inboundMailFeature: Feature = {};
