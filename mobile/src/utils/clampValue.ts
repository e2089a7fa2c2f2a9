/** A worklet, so that gesture handlers on the UI thread can call it too. */
export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}
