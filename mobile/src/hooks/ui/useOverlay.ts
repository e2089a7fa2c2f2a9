import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { removeSheet, setSheet } from '../../stores/overlays/sheetStore';

/** Renders `content` in `OverlayHost`, outside the screen's contexts, while the caller is mounted. */
export function useOverlay(content: ReactNode, onClose: () => void): void {
  const id = useId();
  const navigation = use(NavigationContext);
  // A link or notification can cover the screen, whose overlay would otherwise stay on top.
  useEffect(() => navigation?.addListener('blur', () => onClose()));
  // Runs before the content mounts, so it leaves an `autoFocus` field of the overlay focused.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // A layout effect updates the host before the event ends; any later, a controlled input drops characters.
  useLayoutEffect(() => setSheet(id, content));
  useLayoutEffect(() => () => removeSheet(id), [id]);
}
