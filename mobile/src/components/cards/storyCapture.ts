import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

const STORY_SIZE_PX = { width: 1080, height: 1920 };
// One device pixel per image pixel, so that the capture is not resampled.
export const STORY_SIZE = {
  width: STORY_SIZE_PX.width / PixelRatio.get(),
  height: STORY_SIZE_PX.height / PixelRatio.get(),
};
const DESIGN_WIDTH = 450;
export const STORY_SCALE = STORY_SIZE.width / DESIGN_WIDTH;
/** Story viewers cover the top and bottom of the image with their own controls. */
export const STORY_VERTICAL_INSET = 88 * STORY_SCALE;

export async function captureStory(view: Parameters<typeof captureRef>[0]): Promise<string> {
  const options = { format: 'jpg', quality: 0.92 } as const;
  // iOS takes points and returns a bare path; Android takes pixels and returns a URI.
  return Platform.OS === 'ios'
    ? `file://${await captureRef(view, { ...options, ...STORY_SIZE })}`
    : captureRef(view, { ...options, ...STORY_SIZE_PX });
}
