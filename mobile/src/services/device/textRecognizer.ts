import type { RecognizedLine } from '@rackmates/core/import/plan/pageLayout';

export interface TextRecognizer {
  /** Resolves the lines of text in the image, in no particular order. */
  recognizeLines: (imageUri: string) => Promise<RecognizedLine[]>;
}
