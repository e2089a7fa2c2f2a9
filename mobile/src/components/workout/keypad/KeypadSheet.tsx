import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { usePreloadStore } from '../../../stores/overlays/preloadStore';
import { closeSheet, type WorkoutEditor } from '../../../stores/workout/editor';
import { spacing } from '../../../theme';
import { AfterPaint } from '../../ui';
import { SHEET_HANDLE_HEIGHT, SheetSurface } from '../../ui/SheetSurface';
import { Keypad } from './Keypad';
import { getKeysHeight } from './KeypadKeys';
import { findKeypadTarget } from './useKeypadInput';

/** The value, the plates and the margins, at the default text size. */
const ESTIMATED_HEIGHT_AROUND_KEYS = 211;

/** Always expanded, so that showing it takes no layout pass or animation of the sheet. */
const ExpandedSheet = memo(function ExpandedSheet({ editor }: { editor: WorkoutEditor }) {
  const { bottom } = useSafeAreaInsets();
  const keysHeight = getKeysHeight(useWindowDimensions().height);
  const [contentHeight, setContentHeight] = useState(
    keysHeight + ESTIMATED_HEIGHT_AROUND_KEYS + bottom,
  );
  const [dismissalCount, setDismissalCount] = useState(0);
  const snapPoints = useMemo(() => [SHEET_HANDLE_HEIGHT + contentHeight], [contentHeight]);

  function changeHeight(height: number): void {
    setContentHeight(height);
    editor.setState({ keypadHeight: SHEET_HANDLE_HEIGHT + height + spacing.sm });
  }

  return (
    <SheetSurface
      // A sheet that was dragged away is replaced by an expanded one.
      key={dismissalCount}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      animateOnMount={false}
      onClose={() => {
        closeSheet(editor);
        setDismissalCount(dismissalCount + 1);
      }}
    >
      <Keypad editor={editor} onChangeHeight={changeHeight} />
    </SheetSurface>
  );
});

/** Lies over the screen. It is mounted ahead of its first use, and stays mounted while closed. */
export function KeypadSheet({ editor }: { editor: WorkoutEditor }): ReactElement | null {
  const isOpen = useStore(editor, (state) => findKeypadTarget(state) !== undefined);
  const isPreloaded = usePreloadStore(({ isComplete }) => isComplete);
  if (!isOpen && !isPreloaded) return null;
  return (
    <AfterPaint isNeeded={isOpen}>
      <View aria-hidden={!isOpen} style={[styles.overlay, !isOpen && styles.closed]}>
        <ExpandedSheet editor={editor} />
      </View>
    </AfterPaint>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  closed: { opacity: 0, transform: [{ translateY: '-100%' }] },
});
