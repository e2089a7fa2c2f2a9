import { useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

interface TouchPosition {
  /** Relative to the view; `null` until it is touched. */
  position: { x: number; y: number } | null;
  responderProps: ViewProps;
}

/** Follows a finger on a view. Its children need `pointerEvents: 'none'`, or they become the origin. */
export function useTouchPosition(): TouchPosition {
  const [position, setPosition] = useState<TouchPosition['position']>(null);
  const updatePosition = ({ nativeEvent }: GestureResponderEvent): void =>
    setPosition({ x: nativeEvent.locationX, y: nativeEvent.locationY });
  return {
    position,
    responderProps: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: updatePosition,
      onResponderMove: updatePosition,
    },
  };
}
