export type RecognizedSubject = {
  /** A code from the species list. */
  species: string;
  confidence: number;
  /** `[x, y, w, h]` on a 0-1 scale of the upright image. */
  box: [number, number, number, number];
};

export type RecognitionInput = { bytes: Buffer; fileName: string };

export type SpeciesRecognizer = {
  recognizeSpecies(image: RecognitionInput): Promise<RecognizedSubject[]>;
};
