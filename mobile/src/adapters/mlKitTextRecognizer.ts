import type { Quadrilateral } from '@rackmates/core/import/plan/pageGeometry';
import type { TextLine } from '@react-native-ml-kit/text-recognition';
import type { TextRecognizer } from '../services/device/textRecognizer';

type TextRecognitionModule = typeof import('@react-native-ml-kit/text-recognition');

function getCorners({ cornerPoints, frame }: TextLine): Quadrilateral | null {
  if (cornerPoints?.length === 4) return cornerPoints;
  if (!frame) return null;
  const { left, top, width, height } = frame;
  return [
    { x: left, y: top },
    { x: left + width, y: top },
    { x: left + width, y: top + height },
    { x: left, y: top + height },
  ];
}

export const mlKitTextRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    // Evaluating the package creates its native module, which must not happen before a scan.
    const { default: textRecognition } =
      require('@react-native-ml-kit/text-recognition') as TextRecognitionModule;
    const { blocks } = await textRecognition.recognize(imageUri);
    return blocks.flatMap(({ lines }) =>
      lines.map((line) => ({ text: line.text, corners: getCorners(line) })),
    );
  },
};
