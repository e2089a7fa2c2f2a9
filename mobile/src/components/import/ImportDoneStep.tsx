import type { ReactElement } from 'react';
import { confirmUndoImport } from '../../actions/import/confirmUndoImport';
import { createRoutineSplit } from '../../actions/import/routineSplit';
import { replaceScreen } from '../../navigation/routes/navigation';
import type { ImportFlow } from '../../stores/import/importFlowStore';
import { formatCount } from '../../utils/format';
import { Button, EmptyState } from '../ui';

export function ImportDoneStep({
  result,
  duplicateCount,
  routines,
  exercises,
}: Extract<ImportFlow, { step: 'done' }>): ReactElement {
  const hasWorkouts = result.workoutCount > 0;
  const offersSplit = hasWorkouts && routines.length > 0;
  const sentences = [
    duplicateCount > 0 && `You already had ${formatCount(duplicateCount, 'workout')} in this file.`,
    hasWorkouts && 'Your records, ranks and graphs are up to date. Nothing was posted to a crew.',
  ];
  return (
    <EmptyState
      icon="task-alt"
      title={
        hasWorkouts ? `${formatCount(result.workoutCount, 'workout')} imported` : 'Nothing new'
      }
      message={sentences.filter(Boolean).join(' ')}
    >
      {offersSplit && (
        <Button
          label="Build a split from my routines"
          onPress={() => createRoutineSplit(routines, exercises)}
        />
      )}
      <Button
        label="See my profile"
        variant={offersSplit ? 'secondary' : 'primary'}
        onPress={() => replaceScreen('Profile')}
      />
      {hasWorkouts && (
        <Button label="Undo import" variant="plain" onPress={() => confirmUndoImport(result)} />
      )}
    </EmptyState>
  );
}
