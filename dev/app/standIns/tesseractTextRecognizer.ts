import type { TextRecognizer } from '@rackmates/mobile/src/services/device/textRecognizer';

// PLACEHOLDER(plans)
export const tesseractTextRecognizer: TextRecognizer = {};
