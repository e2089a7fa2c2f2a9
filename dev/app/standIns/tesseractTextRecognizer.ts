import type { RecognizedLine } from '@rackmates/core/import/plan/pageLayout';
import type { TextRecognizer } from '@rackmates/mobile/src/services/device/textRecognizer';
import { SERVER_URL } from '../devServerClient';

/** Sends the image to the dev server, which reads it with tesseract.js. */
export const tesseractTextRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const image = await (await fetch(imageUri)).blob();
    const response = await fetch(`${SERVER_URL}/dev/ocr`, { method: 'POST', body: image });
    if (!response.ok) throw new Error(`/dev/ocr answered with status ${response.status}`);
    return (await response.json()) as RecognizedLine[];
  },
};
