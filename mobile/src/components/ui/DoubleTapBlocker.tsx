import { useEffect, useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DOUBLE_TAP_INTERVAL_MS, setLatestTap, useTapStore } from '../../stores/overlays/tapStore';
import { runAfterPaint } from '../../utils/runAfterPaint';

/**
 * Covers the position of the latest tap, so that the second tap of a double tap reaches nothing
 * that the first revealed: no control, text field or backdrop. A tap anywhere else acts at once.
 */
export function DoubleTapBlocker(): ReactElement {
  const area = useTapStore((tap) => (tap.isBlocked ? tap.area : null));
  const hostRef = useRef<ComponentRef<typeof View>>(null);
  const [origin, setOrigin] = useState({ left: 0, top: 0 });

  const { width, height } = useWindowDimensions();
  // Measured ahead of the tap, whose render it would otherwise lay out twice.
  useEffect(
    () =>
      runAfterPaint(() =>
        hostRef.current?.measure((_x, _y, _width, _height, left, top) => setOrigin({ left, top })),
      ),
    [width, height],
  );
  // The interval starts once the tap's result has rendered, so that a slow render does not use it up.
  useEffect(() => {
    if (!area) return;
    const timeout = setTimeout(() => setLatestTap(null), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [area]);

  return (
    <View ref={hostRef} aria-hidden style={[StyleSheet.absoluteFill, styles.host]}>
      {area && (
        <View
          testID="double-tap-blocker"
          collapsable={false}
          style={{
            position: 'absolute',
            left: area.left - origin.left,
            top: area.top - origin.top,
            width: area.right - area.left,
            height: area.bottom - area.top,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ host: { pointerEvents: 'box-none' } });
