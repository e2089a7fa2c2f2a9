import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { startDrag } from '../../stores/overlays/tapStore';
import { layoutStyles, sizes } from '../../theme';
import { Icon } from '../ui';

const ACTIVATION_DISTANCE = 16;
/** A finger that first moves this far vertically scrolls the list. */
const MAX_VERTICAL_DISTANCE = 12;
const REPLY_DISTANCE = 48;
const MAX_DISTANCE = 72;

interface SwipeTarget {
  setDistance: (distance: number) => void;
  onReply: () => void;
}

/** Returns `false`, so that it can observe the start of a touch without claiming it. */
type SelectTarget = (target?: SwipeTarget) => false;

const SelectTargetContext = createContext<SelectTarget>(() => false);

function createSwipe() {
  let target: SwipeTarget | undefined;
  const selectTarget: SelectTarget = (nextTarget) => {
    target?.setDistance(0);
    target = nextTarget;
    return false;
  };
  const gestureConfig: Parameters<typeof usePanGesture>[0] = {
    disableReanimated: true,
    activeOffsetX: ACTIVATION_DISTANCE,
    failOffsetY: [-MAX_VERTICAL_DISTANCE, MAX_VERTICAL_DISTANCE],
    onUpdate: ({ translationX }) =>
      target?.setDistance(Math.max(1, Math.min(translationX, MAX_DISTANCE))),
    onDeactivate: ({ canceled, translationX }) => {
      if (!canceled && translationX >= REPLY_DISTANCE) target?.onReply();
      selectTarget();
    },
  };
  return { selectTarget, gestureConfig };
}

/** Has the one gesture of all its rows, since a gesture per row doubles the time to open a chat. */
export function ReplySwipeArea({ children }: { children: ReactNode }): ReactElement {
  const [{ selectTarget, gestureConfig }] = useState(createSwipe);
  return (
    <GestureDetector gesture={usePanGesture(gestureConfig)} touchAction="pan-y">
      <View onStartShouldSetResponderCapture={() => selectTarget()} style={layoutStyles.fill}>
        <SelectTargetContext value={selectTarget}>{children}</SelectTargetContext>
      </View>
    </GestureDetector>
  );
}

/** Loads the gesture library's modules, which it evaluates only once a gesture is mounted. */
export function ReplySwipePreloader(): ReactElement {
  return (
    <View style={styles.preloader}>
      <ReplySwipeArea>{null}</ReplySwipeArea>
    </View>
  );
}

interface ReplySwipeRowProps extends Pick<ViewProps, 'children' | 'style'> {
  /** Called when the row is dragged to the right and released. Without it, the row stays still. */
  onReply: (() => void) | undefined;
}

export function ReplySwipeRow({ onReply, style, children }: ReplySwipeRowProps): ReactElement {
  const selectTarget = use(SelectTargetContext);
  const [distance, setDistance] = useState(0);
  const isActive = distance > 0;
  useEffect(() => (isActive ? startDrag() : undefined), [isActive]);
  return (
    <View
      onStartShouldSetResponderCapture={onReply && (() => selectTarget({ setDistance, onReply }))}
      style={[styles.row, style, isActive && { transform: [{ translateX: distance }] }]}
    >
      {children}
      {isActive && (
        <View style={styles.icon}>
          <Icon name="reply" color="accent" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { userSelect: 'none', touchAction: 'pan-y' },
  preloader: { display: 'none' },
  icon: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -sizes.icon,
    justifyContent: 'center',
  },
});
