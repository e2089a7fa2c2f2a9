import type { RecognizedLine } from '@rackmates/core/import/plan/pageLayout';

export interface TextRecognizer {
  /** The recogniser reports usage metrics to its vendor, so a scan needs the user's consent. */
  sendsUsageMetrics: boolean;
  /** Resolves the lines of text in the image, in no particular order. */
  recognizeLines: (imageUri: string) => Promise<RecognizedLine[]>;
}
