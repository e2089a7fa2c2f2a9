import type { Workout } from '@rackmates/core/models/workouts';
import { addDays, getLocalDate, getWeekStartOfDate } from '@rackmates/core/rules/calendar';
import { isCountedWorkout } from '@rackmates/core/rules/workoutStats';
import { countsTowardPersonalGoal } from '@rackmates/core/statistics/personalGoal';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { openWorkout } from '../../actions/workout/openWorkout';
import { useLocalDate } from '../../hooks/time/useLocalDate';
import { useDeferredStore } from '../../hooks/ui/useDeferredStore';
import { useCrews } from '../../stores/crews/crewsStore';
import { selectFinishedWorkouts, useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { defineStyles, layoutStyles, radii, sizes, spacing } from '../../theme';
import { WEEKDAY_NAMES } from '../../utils/weekdayNames';
import { Icon, Row, Text, Touchable } from '../ui';

interface DayCircleProps {
  weekdayName: string;
  isToday: boolean;
  /** The day's latest counted workout, or else its latest finished one. */
  workout: Workout | undefined;
  isCounted: boolean;
}

function DayCircle({ weekdayName, isToday, workout, isCounted }: DayCircleProps): ReactElement {
  const styles = useStyles();
  const workoutText = isCounted ? 'trained' : "trained, but it doesn't count towards the goal";
  const label = `${weekdayName}${isToday ? ', today' : ''}: ${workout ? workoutText : 'no workout'}`;
  const circle = (
    <View
      style={[
        layoutStyles.centered,
        styles.circle,
        workout && styles.trained,
        isToday && styles.today,
        isCounted && styles.counted,
      ]}
    >
      {workout ? (
        <Icon
          name={isCounted ? 'check' : 'remove'}
          color={isCounted ? 'onAccent' : 'textSecondary'}
        />
      ) : (
        <Text variant="captionBold" color={isToday ? 'text' : 'textSecondary'}>
          {weekdayName.charAt(0)}
        </Text>
      )}
    </View>
  );
  return workout ? (
    <Touchable
      aria-label={label}
      onPress={() => openWorkout(workout)}
      style={[layoutStyles.centered, styles.day]}
    >
      {circle}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={[layoutStyles.centered, styles.day]}>
      {circle}
    </View>
  );
}

/** Monday to Sunday in every locale. A workout marks the day of its local start. */
const DayCircles = memo(function DayCircles({
  finishedWorkouts,
}: {
  finishedWorkouts: readonly Workout[];
}) {
  const styles = useStyles();
  const today = useLocalDate();
  const countsTowardGoal = useCrews().length > 0 ? isCountedWorkout : countsTowardPersonalGoal;
  const weekStart = getWeekStartOfDate(today);
  const workoutDates = finishedWorkouts.map((workout) =>
    getLocalDate(workout.startedAt, workout.timeZone),
  );
  return (
    <Row justify="space-between" style={styles.week}>
      {WEEKDAY_NAMES.map((weekdayName, weekdayIndex) => {
        const date = addDays(weekStart, weekdayIndex);
        const workouts = finishedWorkouts.filter((_, index) => workoutDates[index] === date);
        return (
          <DayCircle
            key={weekdayName}
            weekdayName={weekdayName}
            isToday={date === today}
            workout={workouts.find(countsTowardGoal) ?? workouts[0]}
            isCounted={workouts.some(countsTowardGoal)}
          />
        );
      })}
    </Row>
  );
});

export function WeekDayCircles(): ReactElement {
  // A finished workout's card is painted before the week changes beneath it.
  const workouts = useDeferredStore(useWorkoutsStore, selectFinishedWorkouts);
  return <DayCircles finishedWorkouts={workouts} />;
}

const useStyles = defineStyles((colors) => ({
  // The touch targets extend past the circles, which align with the cards below.
  week: { margin: -spacing.xs, marginTop: 0 },
  day: { flexShrink: 1, width: sizes.touchTarget, height: sizes.touchTarget },
  circle: {
    width: sizes.avatar,
    height: sizes.avatar,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.raised,
  },
  today: { borderColor: colors.accent },
  trained: { backgroundColor: colors.raised },
  counted: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
