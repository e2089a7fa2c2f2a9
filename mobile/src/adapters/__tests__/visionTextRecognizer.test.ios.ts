import { expect, jest, test } from '@jest/globals';
import { visionTextRecognizer } from '../visionTextRecognizer';

const mockRecognizeText = jest.fn<(imageUri: string) => Promise<object>>();

jest.mock('expo', () => ({
  requireNativeModule: (name: string) =>
    ({ VisionTextRecognizer: { recognizeText: mockRecognizeText } })[name],
}));

test('recognizeLines returns corners in pixels, clockwise from the top left', async () => {
  mockRecognizeText.mockResolvedValueOnce({
    width: 1200,
    height: 1600,
    lines: [
      {
        text: 'Bench 3x8',
        topLeft: { x: 0.25, y: 0.875 },
        topRight: { x: 0.75, y: 0.875 },
        bottomRight: { x: 0.75, y: 0.75 },
        bottomLeft: { x: 0.25, y: 0.75 },
      },
    ],
  });

  expect(await visionTextRecognizer.recognizeLines('file:///plan.jpg')).toEqual([
    {
      text: 'Bench 3x8',
      corners: [
        { x: 300, y: 200 },
        { x: 900, y: 200 },
        { x: 900, y: 400 },
        { x: 300, y: 400 },
      ],
    },
  ]);
  expect(mockRecognizeText).toHaveBeenLastCalledWith('file:///plan.jpg');
});

test('recognizeLines rejects when recognition fails', async () => {
  mockRecognizeText.mockRejectedValueOnce(new Error('imageUrl must name a decodable image'));
  await expect(visionTextRecognizer.recognizeLines('file:///plan.jpg')).rejects.toThrow(
    'decodable image',
  );
});
