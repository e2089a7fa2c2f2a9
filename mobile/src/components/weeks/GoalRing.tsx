import { memo, type ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import { defineStyles, layoutStyles, usePalette } from '../../theme';
import { formatCount } from '../../utils/format';
import { Text } from '../ui';

const RADIUS = 42;
const DIAMETER = 2 * RADIUS;
const STROKE_WIDTH = 10;
const MAX_LARGE_LABEL_LENGTH = 4;

const createRotation = (degrees: number): ViewStyle => ({
  transform: [{ rotate: `${degrees}deg` }],
});

/**
 * A clockwise arc from the top, made of views so that start-up needs no SVG. Each half of the ring
 * clips a semicircle that rotates into it.
 */
function Arc({ degrees, color }: { degrees: number; color: string }): ReactElement {
  const styles = useStyles();
  return (
    <>
      {(degrees > 180 ? [0, 180] : [0]).map((start) => (
        <View key={start} style={[styles.half, styles.rightHalf, createRotation(start)]}>
          <View
            style={[styles.half, styles.leftHalf, createRotation(Math.min(degrees - start, 180))]}
          >
            <View style={[styles.circle, { borderColor: color }]} />
          </View>
        </View>
      ))}
      {/* The middle cap covers the seam between the halves. */}
      {(degrees > 180 ? [0, 180, degrees] : [0, degrees]).map((angle) => (
        <View key={angle} style={[styles.cap, { backgroundColor: color }, createRotation(angle)]} />
      ))}
    </>
  );
}

interface GoalRingProps {
  workoutCount: number;
  weeklyGoal: number;
}

export const GoalRing = memo(function GoalRing({ workoutCount, weeklyGoal }: GoalRingProps) {
  const colors = usePalette();
  const styles = useStyles();
  const cappedCount = Math.min(workoutCount, weeklyGoal);
  const label = `${workoutCount}/${weeklyGoal}`;
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Weekly goal"
      aria-valuemin={0}
      aria-valuemax={weeklyGoal}
      aria-valuenow={cappedCount}
      aria-valuetext={`${workoutCount} of ${formatCount(weeklyGoal, 'workout')}`}
      style={[layoutStyles.centered, styles.ring]}
    >
      <View style={styles.circle} />
      {workoutCount > 0 && (
        <Arc
          degrees={(360 * cappedCount) / weeklyGoal}
          color={workoutCount >= weeklyGoal ? colors.success : colors.accent}
        />
      )}
      <Text
        variant={label.length > MAX_LARGE_LABEL_LENGTH ? 'bodyBold' : 'heading'}
        allowFontScaling={false}
      >
        {label}
      </Text>
    </View>
  );
});

const useStyles = defineStyles((colors) => ({
  ring: { width: DIAMETER, height: DIAMETER },
  circle: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: RADIUS,
    borderWidth: STROKE_WIDTH,
    borderColor: colors.raised,
  },
  half: { position: 'absolute', top: 0, width: RADIUS, height: DIAMETER, overflow: 'hidden' },
  rightHalf: { left: RADIUS, transformOrigin: 'left' },
  leftHalf: { left: -RADIUS, transformOrigin: 'right' },
  cap: {
    position: 'absolute',
    top: 0,
    left: RADIUS - STROKE_WIDTH / 2,
    width: STROKE_WIDTH,
    height: STROKE_WIDTH,
    borderRadius: STROKE_WIDTH / 2,
    transformOrigin: `50% ${RADIUS}px`,
  },
}));
