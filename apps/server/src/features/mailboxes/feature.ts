import type { Feature } from '../../feature';

export const mailboxesFeature: Feature = {};
