import { create } from 'zustand';

export const DOUBLE_TAP_INTERVAL_MS = 300;

/** In the coordinates of the window. */
export interface TapArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface TapState {
  /** Where the second tap of a double tap would land, for as long as one can follow. */
  area: TapArea | null;
  isBlocked: boolean;
}

export const useTapStore = create<TapState>(() => ({ area: null, isBlocked: false }));

let expiryTimeout: ReturnType<typeof setTimeout> | undefined;

/** A blocked area lasts until `DoubleTapBlocker` clears it. */
export function setLatestTap(area: TapArea | null, isBlocked = false): void {
  clearTimeout(expiryTimeout);
  useTapStore.setState({ area, isBlocked });
  if (area && !isBlocked)
    expiryTimeout = setTimeout(() => setLatestTap(null), DOUBLE_TAP_INTERVAL_MS);
}

/** Has no effect once another tap has followed, or `DOUBLE_TAP_INTERVAL_MS` has passed. */
export function blockTapArea(area: TapArea | null): void {
  if (area && area === useTapStore.getState().area) setLatestTap(area, true);
}

/** For a view that can appear under the finger after the tap's own render. */
export function blockLatestTap(): void {
  blockTapArea(useTapStore.getState().area);
}

let activeDragCount = 0;

/** A control that moves with a drag is still under the pointer at its release, which is no press. */
export const isDragActive = (): boolean => activeDragCount > 0;

/** Returns a function that ends the drag once the events of its release have been handled. */
export function startDrag(): () => void {
  activeDragCount += 1;
  return () => void setTimeout(() => (activeDragCount -= 1));
}
