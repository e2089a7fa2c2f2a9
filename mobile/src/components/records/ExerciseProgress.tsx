import { findMainLift } from '@rackmates/core/catalog/mainLifts';
import type { Exercise } from '@rackmates/core/models/exercises';
import { RECORD_TYPES } from '@rackmates/core/rules/recordValues';
import type { ReactElement } from 'react';
import { useStandingRecords } from '../../hooks/history/useRecords';
import { openScreen } from '../../navigation/routes/navigation';
import { getNow } from '../../services/appServices';
import { useUnit } from '../../stores/account/authStore';
import { formatShortDate } from '../../utils/format';
import { AfterPaint, EmptyState, ListRow, ListSection, Text } from '../ui';
import { ExerciseTrendCard } from './ExerciseTrendCard';
import { RankLadderCard } from './RankLadderCard';
import { formatRecordSet, formatRecordValue, RECORD_TYPE_LABELS } from './recordLabels';

/** The graph, the records and, for a main lift, the rank. */
export function ExerciseProgress({ exercise }: { exercise: Exercise }): ReactElement {
  const unit = useUnit();
  const lift = findMainLift(exercise.id);
  const standingRecords = useStandingRecords();
  const types = exercise.trackingType === 'bodyweight' ? [...RECORD_TYPES].reverse() : RECORD_TYPES;
  const records = types.flatMap((type) =>
    standingRecords.filter((record) => record.exerciseId === exercise.id && record.type === type),
  );
  return (
    <>
      {records.length === 0 ? (
        <EmptyState
          icon="show-chart"
          title="No records yet"
          message="Finish a workout with this exercise to start your graph."
        />
      ) : (
        <>
          <ExerciseTrendCard exerciseId={exercise.id} types={records.map(({ type }) => type)} />
          <ListSection title="Records">
            {records.map((record) => (
              <ListRow
                key={record.type}
                title={RECORD_TYPE_LABELS[record.type]}
                subtitle={`${formatRecordSet(record, exercise.trackingType, unit)} · ${formatShortDate(record.achievedAt, getNow())}`}
                trailing={
                  <Text variant="heading" color="accent">
                    {formatRecordValue(record.type, record.value, unit)}
                  </Text>
                }
                onPress={() => openScreen('CardDetail', { cardId: record.workoutId })}
              />
            ))}
          </ListSection>
        </>
      )}
      <AfterPaint isNeeded={records.length === 0}>
        {lift && <RankLadderCard lift={lift} />}
      </AfterPaint>
    </>
  );
}
