import type { SystemShare } from '@trail-camera/mobile/src/platform/systemShare';

export const previewSystemShare: SystemShare = {};
