import type { MemberForecast } from '@rackmates/core/rules/weekForecast';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useMemberColor } from '../../hooks/crews/useMemberColor';
import { defineStyles } from '../../theme';

const SEGMENT_HEIGHT = 10;
const MAX_SPACED_SEGMENT_COUNT = 6;

interface WorkoutSegmentsProps {
  member: MemberForecast;
  weeklyGoal: number;
}

/** One segment per workout of the goal: filled when done, and dashed when planned. */
export function WorkoutSegments({ member, weeklyGoal }: WorkoutSegmentsProps): ReactElement {
  const { user, workoutCount, plannedCount } = member;
  const styles = useStyles();
  const color = useMemberColor(user.id);
  return (
    <View style={[styles.segments, weeklyGoal > MAX_SPACED_SEGMENT_COUNT && styles.dense]}>
      {Array.from({ length: weeklyGoal }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            index < workoutCount
              ? { backgroundColor: color }
              : index < workoutCount + plannedCount && [styles.planned, { borderColor: color }],
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  segments: { flex: 1, flexDirection: 'row', gap: 4 },
  dense: { gap: 1 },
  segment: {
    flex: 1,
    maxWidth: 28,
    height: SEGMENT_HEIGHT,
    borderRadius: SEGMENT_HEIGHT / 2,
    backgroundColor: colors.raised,
  },
  planned: { borderWidth: 1, borderStyle: 'dashed', backgroundColor: colors.card },
}));
