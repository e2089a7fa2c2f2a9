import type { Exercise } from '@rackmates/core/models/exercises';
import type { ReactElement } from 'react';
import { usePagedHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { listExerciseSessions } from '../../services/history/reads/exerciseReads';
import { formatRelativeDate } from '../../utils/format';
import { Card, Column, Text } from '../ui';
import { DoneSetRow } from './DoneSetRow';
import { HistoryDownloadNotice } from './HistoryDownloadNotice';
import { HistoryEmptyState } from './HistoryEmptyState';
import { PagedWorkoutList } from './PagedWorkoutList';

export function ExerciseSessionList({ exercise }: { exercise: Exercise }): ReactElement {
  return (
    <PagedWorkoutList
      query={usePagedHistoryQuery(listExerciseSessions, exercise.id)}
      footer={<HistoryDownloadNotice />}
      emptyState={
        <HistoryEmptyState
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
              <DoneSetRow key={index} set={set} trackingType={exercise.trackingType} />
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
