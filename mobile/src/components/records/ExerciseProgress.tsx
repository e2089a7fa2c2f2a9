import { findMainLift } from '@rackmates/core/catalog/mainLifts';
import type { Exercise, TrackingType } from '@rackmates/core/models/exercises';
import type { SetValues } from '@rackmates/core/models/workouts';
import { hasRecords, RECORD_TYPES, type RecordType } from '@rackmates/core/rules/recordValues';
import type { Metric } from '@rackmates/core/statistics/metrics';
import type { ReactElement } from 'react';
import { pinLift } from '../../actions/progress/pinLifts';
import { useCurrentRecords } from '../../hooks/history/useRecords';
import { useUnit } from '../../stores/account/authStore';
import { setLiftPinned, usePinnedExerciseIds } from '../../stores/progress/progressStore';
import { usePerformances } from '../../stores/workout/lastTimeStore';
import { AfterPaint, Button, EmptyState, ListSection } from '../ui';
import { BestRows, RepRecordTable } from './ExerciseBests';
import { ExerciseTrendCard } from './ExerciseTrendCard';
import { RankLadderCard } from './RankLadderCard';
import { formatRecordSet, formatRecordValue, RECORD_TYPE_LABELS } from './recordLabels';
import { RecordRow } from './RecordRow';

function listGraphMetrics(
  trackingType: TrackingType,
  recordTypes: RecordType[],
  latestSets: readonly SetValues[],
): Metric[] {
  if (trackingType === 'assisted') return ['assistance', 'totalReps'];
  if (recordTypes.includes('weight')) return [...recordTypes, 'sessionVolume', 'totalReps'];
  if (recordTypes.length > 0) return [...recordTypes, 'totalReps'];
  const hasDistance = latestSets.some(({ distanceM }) => distanceM);
  const metrics: Metric[] = hasDistance ? ['distance', 'duration'] : ['duration'];
  if (trackingType === 'distance') return hasDistance ? [...metrics, 'pace'] : metrics;
  return latestSets.some(({ weightKg }) => weightKg > 0) ? ['weight', ...metrics] : metrics;
}

function PinButton({ exerciseId }: { exerciseId: string }): ReactElement {
  const isPinned = usePinnedExerciseIds().includes(exerciseId);
  return (
    <Button
      label={isPinned ? 'Unpin from Progress' : 'Pin to Progress'}
      icon="push-pin"
      variant="tonal"
      size="medium"
      onPress={() => (isPinned ? setLiftPinned(exerciseId, false) : pinLift(exerciseId))}
    />
  );
}

/** The graph, the records and, for a main lift, the rank. */
export function ExerciseProgress({ exercise }: { exercise: Exercise }): ReactElement {
  const { id, trackingType } = exercise;
  const unit = useUnit();
  const lift = findMainLift(id);
  const currentRecords = useCurrentRecords();
  const latestSets = usePerformances().flatMap(({ exerciseId, blocks }) =>
    exerciseId === id ? blocks.flat() : [],
  );
  const types = trackingType === 'bodyweight' ? [...RECORD_TYPES].reverse() : RECORD_TYPES;
  const records = types.flatMap((type) =>
    currentRecords.filter((record) => record.exerciseId === id && record.type === type),
  );
  const metrics = listGraphMetrics(
    trackingType,
    records.map(({ type }) => type),
    latestSets,
  );
  const hasHistory = (hasRecords(trackingType) ? records : latestSets).length > 0;
  return (
    <>
      {hasHistory ? (
        <>
          <ExerciseTrendCard exercise={exercise} metrics={metrics} />
          <ListSection title="Records">
            {records.map((record) => (
              <RecordRow
                key={record.type}
                title={RECORD_TYPE_LABELS[record.type]}
                valueText={formatRecordValue(record.type, record.value, unit)}
                setText={formatRecordSet(record, trackingType, unit)}
                workoutId={record.workoutId}
                achievedAt={record.achievedAt}
              />
            ))}
            <AfterPaint>
              <BestRows exercise={exercise} />
            </AfterPaint>
          </ListSection>
        </>
      ) : (
        <EmptyState
          icon="show-chart"
          title="No records yet"
          message="Finish a workout with this exercise to start your graph."
        />
      )}
      <AfterPaint isNeeded={!hasHistory}>
        {lift ? <RankLadderCard lift={lift} /> : <PinButton exerciseId={id} />}
        {hasHistory && <RepRecordTable exercise={exercise} />}
      </AfterPaint>
    </>
  );
}
