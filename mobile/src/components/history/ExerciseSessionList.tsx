import type { Exercise, TrackingType } from '@rackmates/core/models/exercises';
import type { ExerciseSession } from '@rackmates/core/models/profiles';
import { getRecordValues } from '@rackmates/core/rules/recordValues';
import type { ReactElement } from 'react';
import { useExerciseSessions } from '../../hooks/useHistory';
import { openScreen } from '../../navigation/actions';
import { getNow } from '../../services/appServices';
import { useUnit } from '../../stores/authStore';
import { layoutStyles } from '../../theme';
import { formatOneRepMax, formatRelativeDate, formatSet } from '../../utils/format';
import { Card, Column, EmptyState, Row, Text } from '../ui';
import { SET_TYPES } from '../workout/setTypes';
import { PagedWorkoutList } from './PagedWorkoutList';

interface SetLineProps {
  set: ExerciseSession['sets'][number];
  trackingType: TrackingType;
}

function SetLine({ set, trackingType }: SetLineProps): ReactElement {
  const unit = useUnit();
  const { e1rm } = getRecordValues(set, trackingType);
  const details = [set.type !== 'normal' && SET_TYPES[set.type].label, set.rpe && `RPE ${set.rpe}`];
  return (
    <Row gap="sm">
      <Text variant="bodyBold">{formatSet(set, trackingType, unit)}</Text>
      {set.isRecord && (
        <Text variant="smallBold" color="accent">
          PR
        </Text>
      )}
      <Text variant="caption" color="textSecondary" style={layoutStyles.fill}>
        {details.filter(Boolean).join(' · ')}
      </Text>
      {e1rm !== null && (
        <Text variant="caption" color="textSecondary">
          est. {formatOneRepMax(e1rm, unit)}
        </Text>
      )}
    </Row>
  );
}

export function ExerciseSessionList({ exercise }: { exercise: Exercise }): ReactElement {
  return (
    <PagedWorkoutList
      {...useExerciseSessions(exercise.id)}
      emptyState={
        <EmptyState
          icon="history"
          title="No sets yet"
          message="Finish a workout with this exercise and its sets show up here."
        />
      }
      renderItem={({ workoutId, date, workoutName, note, sets }) => (
        <Card onPress={() => openScreen('CardDetail', { cardId: workoutId })}>
          <Text variant="overline" color="accent" numberOfLines={1}>
            {formatRelativeDate(date, getNow())} · {workoutName}
          </Text>
          <Column gap="xs">
            {sets.map((set, index) => (
              <SetLine key={index} set={set} trackingType={exercise.trackingType} />
            ))}
          </Column>
          {note ? (
            <Text variant="caption" color="textSecondary">
              {note}
            </Text>
          ) : null}
        </Card>
      )}
    />
  );
}
