import type { TextRecognizer } from '../services/device/textRecognizer';

// PLACEHOLDER(plans)
export const mlKitTextRecognizer: TextRecognizer = {};
