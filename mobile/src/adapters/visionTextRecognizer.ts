import type { Point } from '@rackmates/core/import/plan/pageGeometry';
import { requireNativeModule } from 'expo';
import type { TextRecognizer } from '../services/device/textRecognizer';

/** Coordinates are fractions of the image's size, with the origin at its bottom left. */
interface VisionLine {
  text: string;
  topLeft: Point;
  topRight: Point;
  bottomRight: Point;
  bottomLeft: Point;
}

interface VisionResult {
  width: number;
  height: number;
  lines: VisionLine[];
}

/** Implemented in `modules/vision-text-recognizer`. */
interface VisionModule {
  recognizeText: (imageUri: string) => Promise<VisionResult>;
}

export const visionTextRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const visionModule = requireNativeModule<VisionModule>('VisionTextRecognizer');
    const { width, height, lines } = await visionModule.recognizeText(imageUri);
    const convertToPixels = ({ x, y }: Point): Point => ({ x: x * width, y: (1 - y) * height });
    return lines.map((line) => ({
      text: line.text,
      corners: [
        convertToPixels(line.topLeft),
        convertToPixels(line.topRight),
        convertToPixels(line.bottomRight),
        convertToPixels(line.bottomLeft),
      ],
    }));
  },
};
