import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import { getExerciseNameKey } from '@rackmates/core/import/exerciseMatching';
import type { Exercise } from '@rackmates/core/models/exercises';
import type { LiveExercise } from '@rackmates/core/models/liveWorkouts';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePartnerWorkouts } from '../../hooks/live/useLiveWorkouts';
import { useUnit } from '../../stores/account/authStore';
import { usePublicUser } from '../../stores/crews/crewsStore';
import { getActiveWorkout } from '../../stores/workout/activeWorkout';
import { useWorkoutsStore } from '../../stores/workout/workoutsStore';
import { layoutStyles, spacing } from '../../theme';
import { formatCount, formatSet } from '../../utils/format';
import { Row, Text } from '../ui';
import { Avatar } from '../users/Avatar';

/** Join copies a custom exercise under a new id, so those match by name. */
function isSameExercise(exercise: Exercise, { id, name }: LiveExercise): boolean {
  return findCatalogExercise(exercise.id)
    ? exercise.id === id
    : getExerciseNameKey(exercise.name) === getExerciseNameKey(name);
}

function PartnerSet({
  userId,
  exercise,
}: {
  userId: string;
  exercise: LiveExercise;
}): ReactElement | null {
  const user = usePublicUser(userId);
  const unit = useUnit();
  // The rack panel replaces these lines, which come and go with the connection.
  const isSharingRack = useWorkoutsStore(() => getActiveWorkout()?.rack?.isSharing);
  if (!user || isSharingRack) return null;
  const { latestSet, doneSetCount, trackingType } = exercise;
  return (
    <Row
      role="group"
      aria-label={`${user.displayName}'s latest ${exercise.name} set`}
      gap="sm"
      style={styles.row}
    >
      <Avatar user={user} size="small" />
      <Text variant="captionBold" numberOfLines={1} style={layoutStyles.fill}>
        {user.displayName}
      </Text>
      <Text variant="caption" color="textSecondary">
        {latestSet ? `${formatCount(doneSetCount, 'set')} done` : 'No sets yet'}
      </Text>
      {latestSet && <Text variant="bodyBold">{formatSet(latestSet, trackingType, unit)}</Text>}
    </Row>
  );
}

/** A partner has a line before their first set, so that their ticks move no row either. */
export function PartnerSets({
  groupId,
  exercise,
}: {
  groupId: string;
  exercise: Exercise;
}): ReactNode {
  return usePartnerWorkouts(groupId).map(({ userId, exercises }) => {
    const match = exercises.find((liveExercise) => isSameExercise(exercise, liveExercise));
    return match && <PartnerSet key={userId} userId={userId} exercise={match} />;
  });
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
