import type { ModelManifest } from './modelManifest';
import type { RecognizedSubject } from './speciesRecognizer';

export type LoadRequest = { type: 'load'; manifest: ModelManifest; threadCount: number };

/** The parent sends `load` once, and each further request only after the previous response. */
export type ProcessRequest = LoadRequest | { type: 'recognize'; bytes: Buffer };

export type ProcessResponse = { subjects: RecognizedSubject[] } | { errorMessage: string };
