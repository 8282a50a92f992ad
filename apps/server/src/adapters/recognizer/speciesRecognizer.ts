export type RecognizedSubject = {
  /** A code from the species list. */
  species: string;
  confidence: number;
  /** `[x, y, w, h]` on a 0-1 scale of the upright image. */
  box: [number, number, number, number];
  /** How sure the detector is that `box` holds a subject at all. Omitted means certain. */
  detectorScore?: number;
};

export type RecognitionInput = { bytes: Buffer; fileName: string };

export type SpeciesRecognizer = {
  /** Rejects if the image cannot be decoded, or the model fails or exceeds its timeout. */
  recognizeSpecies(image: RecognitionInput): Promise<RecognizedSubject[]>;
};

/** Below this detector score a box is not shown. People are reported anyway, to be blurred in alerts. */
export const MIN_DETECTOR_SCORE = 0.3;

/** Below this detector score or species confidence a box is labelled `unknown`. */
export const MIN_LABEL_CONFIDENCE = 0.5;
