import type { ReactElement, ReactNode } from 'react';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { startDrag } from '../../stores/overlays/tapStore';
import { sizes } from '../../theme';
import { Icon } from '../ui';

const ACTIVATION_DISTANCE = 16;
/** A finger that first moves this far vertically scrolls the list. */
const MAX_VERTICAL_DISTANCE = 12;
const REPLY_DISTANCE = 48;
const MAX_DISTANCE = 72;

interface ReplySwipeProps {
  onReply: () => void;
  children: ReactNode;
}

/** Calls `onReply` when its row is dragged to the right and released. */
export function ReplySwipe({ onReply, children }: ReplySwipeProps): ReactElement {
  const distance = useSharedValue(0);
  const [isActive, setIsActive] = useState(false);
  useEffect(() => (isActive ? startDrag() : undefined), [isActive]);
  const gesture = usePanGesture({
    activeOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsActive, true);
    },
    onUpdate: ({ translationX }) => {
      'worklet';
      distance.set(Math.max(0, Math.min(translationX, MAX_DISTANCE)));
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      if (!canceled && distance.get() >= REPLY_DISTANCE) scheduleOnRN(onReply);
      distance.set(withTiming(0));
      scheduleOnRN(setIsActive, false);
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: distance.get() }] }));
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <Animated.View style={[styles.row, animatedStyle]}>
        {children}
        {isActive && (
          <View style={styles.icon}>
            <Icon name="reply" color="accent" />
          </View>
        )}
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  row: { userSelect: 'none' },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -sizes.touchTarget,
    justifyContent: 'center',
  },
});
