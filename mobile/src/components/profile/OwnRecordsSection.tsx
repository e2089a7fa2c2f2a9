import { useMemo, type ReactElement } from 'react';
import { useCurrentRecords } from '../../hooks/history/useRecords';
import { openScreen } from '../../navigation/routes/navigation';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { RecordList } from '../records/RecordList';

export function OwnRecordsSection(): ReactElement {
  const records = useCurrentRecords();
  const exercises = useMemo(
    () => [...new Set(records.map(({ exerciseId }) => exerciseId))].map(getExercise),
    [records],
  );
  return (
    <RecordList
      records={records}
      exercises={exercises}
      onSelectExercise={(exerciseId) => openScreen('ExerciseDetail', { exerciseId })}
    />
  );
}
