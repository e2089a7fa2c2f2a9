import type { LiveWorkout } from '@rackmates/core/models/liveWorkouts';
import { MINUTE_MS, SECOND_MS } from '@rackmates/core/rules/calendar';
import { getWorkoutGroupId } from '@rackmates/core/rules/liveWorkouts';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { joinLiveWorkout } from '../../actions/live/joinLiveWorkout';
import { LIVE_STATUS_INTERVAL_MS } from '../../hooks/live/useLiveWorkouts';
import { useNow } from '../../hooks/time/useNow';
import { useDeferredStore } from '../../hooks/ui/useDeferredStore';
import { openScreen } from '../../navigation/routes/navigation';
import { usePublicUser } from '../../stores/crews/crewsStore';
import { prefetchJoinTemplate } from '../../stores/live/joinTemplate';
import { useLiveWorkoutsStore } from '../../stores/live/liveWorkoutsStore';
import { listActiveWorkouts } from '../../stores/workout/activeWorkout';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { spacing } from '../../theme';
import { formatDuration } from '../../utils/format';
import { formatSetName } from '../../utils/workoutText';
import { Button, Card, Column, Text } from '../ui';
import { Avatar } from '../users/Avatar';
import { CheerButton } from './CheerButton';

/** A narrower screen needs the avatar's room for the text. */
const MIN_SCREEN_WIDTH_FOR_AVATAR = 360;

/** "Squat · set 3 of 5 · 32 min", with no-break spaces inside the last two parts. */
function formatProgress({ name, currentSet, startedAt }: LiveWorkout, now: number): string {
  const elapsedMs = now - startedAt;
  const details = [
    currentSet && `${formatSetName(currentSet)} of ${currentSet.setCount}`,
    elapsedMs >= MINUTE_MS && formatDuration(elapsedMs / SECOND_MS),
  ].flatMap((detail) => (detail ? detail.replaceAll(' ', '\u00A0') : []));
  return [currentSet?.exerciseName ?? name, ...details].join(' · ');
}

/** Unlike an array, the string stays equal across ticks. */
const joinActiveGroupIds = (): string => listActiveWorkouts().map(getWorkoutGroupId).join();
const selectActiveWorkoutIds = (state: {
  activeWorkoutIds: readonly string[];
}): readonly string[] => state.activeWorkoutIds;

interface LiveWorkoutCardProps {
  userId: string;
  width?: number;
}

export const LiveWorkoutCard = memo(function LiveWorkoutCard({
  userId,
  width,
}: LiveWorkoutCardProps) {
  const now = useNow(LIVE_STATUS_INTERVAL_MS);
  const user = usePublicUser(userId);
  const workout = useLiveWorkoutsStore(({ workoutsByUserId }) => workoutsByUserId[userId]);
  // A workout that Join opens is painted before the card changes beneath it.
  const groupIds = useDeferredStore(useWorkoutsStore, joinActiveGroupIds).split(',');
  const activeWorkoutIds = useDeferredStore(useWorkoutsStore, selectActiveWorkoutIds);
  const hasAvatar = useWindowDimensions().width >= MIN_SCREEN_WIDTH_FOR_AVATAR;
  if (!user || !workout) return null;
  return (
    <Card style={[styles.card, { width }]}>
      {hasAvatar && <Avatar user={user} isLive />}
      <Column fill style={styles.text}>
        <Text variant="bodyBold" numberOfLines={2}>
          {user.displayName} is lifting
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {formatProgress(workout, now)}
        </Text>
      </Column>
      <CheerButton workoutId={workout.id} lifterName={user.displayName} now={now} />
      {groupIds.includes(workout.groupId) ? (
        <Button
          label={activeWorkoutIds.includes(workout.groupId) ? 'With you' : 'Joined'}
          variant="tonal"
          size="pill"
          onPress={() => openScreen('ActiveWorkout')}
        />
      ) : (
        <Button
          label="Join"
          aria-label={`Join ${user.displayName}`}
          size="pill"
          onTouchStart={() => prefetchJoinTemplate(workout.id)}
          onPress={() => joinLiveWorkout(workout.id)}
        />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  text: { paddingLeft: spacing.xs },
});
