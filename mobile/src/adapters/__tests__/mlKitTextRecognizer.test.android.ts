import { beforeEach, expect, jest, test } from '@jest/globals';
import type { TextRecognitionResult } from '@react-native-ml-kit/text-recognition';

const CORNER_POINTS = [
  { x: 10, y: 20 },
  { x: 110, y: 25 },
  { x: 109, y: 45 },
  { x: 9, y: 40 },
] as const;
const FRAME = { left: 200, top: 20, width: 30, height: 22 };

/** Loads the adapter and the real package over `nativeModule`. */
function loadAdapter(nativeModule: object | undefined) {
  const { NativeModules } = require('react-native') as typeof import('react-native');
  const getNativeModule = jest.fn(() => nativeModule);
  Object.defineProperty(NativeModules, 'TextRecognition', {
    configurable: true,
    get: getNativeModule,
  });
  const { mlKitTextRecognizer } =
    require('../mlKitTextRecognizer') as typeof import('../mlKitTextRecognizer');
  return { recognizer: mlKitTextRecognizer, getNativeModule };
}

beforeEach(() => {
  jest.resetModules();
});

test('the native module is first accessed by a scan', async () => {
  const { recognizer, getNativeModule } = loadAdapter({
    recognize: async () => ({ text: '', blocks: [] }),
  });
  expect(getNativeModule).not.toHaveBeenCalled();
  expect(await recognizer.recognizeLines('file:///blank.jpg')).toEqual([]);
  expect(getNativeModule).toHaveBeenCalled();
});

test('recognizeLines returns the lines of every block with their corner points, frame or no position', async () => {
  const baseLine = { elements: [], recognizedLanguages: [] };
  const result: TextRecognitionResult = {
    text: 'out of reading order',
    blocks: [
      [{ ...baseLine, text: 'Bench', frame: FRAME, cornerPoints: CORNER_POINTS }],
      [
        { ...baseLine, text: '3x8', frame: FRAME },
        { ...baseLine, text: 'Squat 5x5' },
      ],
    ].map((lines) => ({ text: '', recognizedLanguages: [], lines })),
  };
  const recognize = jest.fn(async (_imageUri: string, _script: string) => result);

  expect(await loadAdapter({ recognize }).recognizer.recognizeLines('file:///plan.jpg')).toEqual([
    { text: 'Bench', corners: CORNER_POINTS },
    {
      text: '3x8',
      corners: [
        { x: 200, y: 20 },
        { x: 230, y: 20 },
        { x: 230, y: 42 },
        { x: 200, y: 42 },
      ],
    },
    { text: 'Squat 5x5', corners: null },
  ]);
  expect(recognize.mock.calls).toEqual([['file:///plan.jpg', 'Latin']]);
});

test('recognizeLines rejects when recognition fails', async () => {
  const { recognizer } = loadAdapter({
    recognize: () => Promise.reject(new Error('Text recognition failed')),
  });
  await expect(recognizer.recognizeLines('file:///plan.jpg')).rejects.toThrow(
    'Text recognition failed',
  );
});

test('recognizeLines rejects, instead of throwing, when the native module is absent', async () => {
  await expect(
    loadAdapter(undefined).recognizer.recognizeLines('file:///plan.jpg'),
  ).rejects.toThrow("doesn't seem to be linked");
});
