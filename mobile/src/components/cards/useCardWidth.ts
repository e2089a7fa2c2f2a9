import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../theme';
import { CARD_ASPECT_RATIO } from '../../utils/cardGeometry';
import { clampValue } from '../../utils/clampValue';

const MIN_CARD_WIDTH = 240;
const MAX_CARD_WIDTH = 440;

/** Returns the widest card that fits on the screen beside `reservedHeight` of other content. */
export function useCardWidth(reservedHeight: number): number {
  const { width, height } = useSafeAreaFrame();
  const { top, bottom } = useSafeAreaInsets();
  const widthByHeight = (height - top - bottom - reservedHeight) * CARD_ASPECT_RATIO;
  return Math.floor(
    Math.min(width - 2 * spacing.lg, clampValue(widthByHeight, MIN_CARD_WIDTH, MAX_CARD_WIDTH)),
  );
}
