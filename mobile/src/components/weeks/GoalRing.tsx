import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { layoutStyles, usePalette } from '../../theme';
import { formatCount } from '../../utils/format';
import { Text } from '../ui';

const DIAMETER = 108;
const STROKE_WIDTH = 12;
const RADIUS = (DIAMETER - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = {
  cx: DIAMETER / 2,
  cy: DIAMETER / 2,
  r: RADIUS,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const MAX_LARGE_LABEL_LENGTH = 4;

interface GoalRingProps {
  workoutCount: number;
  weeklyGoal: number;
}

export function GoalRing({ workoutCount, weeklyGoal }: GoalRingProps): ReactElement {
  const colors = usePalette();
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
      <View style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={DIAMETER} height={DIAMETER}>
          <Circle {...CIRCLE_PROPS} stroke={colors.raised} />
          {workoutCount > 0 && (
            <Circle
              {...CIRCLE_PROPS}
              stroke={workoutCount >= weeklyGoal ? colors.success : colors.accent}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * cappedCount) / weeklyGoal, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      <Text
        variant={label.length > MAX_LARGE_LABEL_LENGTH ? 'heading' : 'title'}
        allowFontScaling={false}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
