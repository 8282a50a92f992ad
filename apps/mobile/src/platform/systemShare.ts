export type SystemShare = object;

export const nativeSystemShare: SystemShare = {};
