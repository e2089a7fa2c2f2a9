import type { HistoryExercise } from '@rackmates/core/import/history/exercises';
import type { SkippedRow } from '@rackmates/core/import/historyParser';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { startImport } from '../../actions/import/importUpload';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { resetImportFlow, type ImportFlow } from '../../stores/import/importFlowStore';
import { getMappedId, getMappingKey } from '../../stores/import/importJobStore';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { Button, ChipGroup, Column, List, ListRow, Screen, Text } from '../ui';
import { ExerciseMappingSheet } from './ExerciseMappingSheet';
import { HistoryFileCard } from './HistoryFileCard';
import { SKIP_REASON_MESSAGES } from './importLabels';

type ImportPreviewStepProps = Extract<ImportFlow, { step: 'preview' }> & { header: ReactElement };

const MAX_QUOTED_LENGTH = 60;

/** The unmatched exercises need a review most, and the frequent ones matter most. */
function compareForReview(left: HistoryExercise, right: HistoryExercise): number {
  const matchDifference = Number(left.exerciseId !== null) - Number(right.exerciseId !== null);
  return matchDifference || right.setCount - left.setCount;
}

function SkippedRowItem({ lineNumber, reason, value }: SkippedRow): ReactElement {
  const quotedValue = value && `: “${value.slice(0, MAX_QUOTED_LENGTH)}”`;
  return (
    <ListRow title={`Line ${lineNumber}${quotedValue}`} subtitle={SKIP_REASON_MESSAGES[reason]} />
  );
}

export function ImportPreviewStep({
  header,
  history,
  job,
  fileUri,
}: ImportPreviewStepProps): ReactElement {
  const { workouts, skippedRows } = history;
  const [section, setSection] = useState(workouts.length > 0 ? 'exercises' : 'skipped');
  const [editedExercise, setEditedExercise] = useState<HistoryExercise | null>(null);
  const exercises = useMemo(() => [...history.exercises].sort(compareForReview), [history]);
  const isSkippedShown = section === 'skipped' && skippedRows.length > 0;

  const renderExercise = (exercise: HistoryExercise): ReactElement => {
    const mappedId = getMappedId(job.mapping, exercise);
    const target = mappedId ? getExercise(mappedId).name : 'a custom exercise';
    return (
      <ListRow
        icon={mappedId ? 'check-circle-outline' : 'add-circle-outline'}
        title={exercise.draft.name}
        subtitle={`${formatCount(exercise.setCount, 'set')} as ${target}`}
        onPress={() => setEditedExercise(exercise)}
      />
    );
  };
  const listHeader = (
    <Column gap="sm">
      <HistoryFileCard history={history} options={job.options} />
      {skippedRows.length > 0 && (
        <ChipGroup
          label="Section"
          options={[
            { value: 'exercises', label: 'Exercises' },
            { value: 'skipped', label: formatCount(skippedRows.length, 'skipped row') },
          ]}
          value={section}
          onChange={setSection}
        />
      )}
      {!isSkippedShown && exercises.length > 0 && (
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          Tap an exercise to change its match.
        </Text>
      )}
    </Column>
  );
  const footer =
    workouts.length > 0 ? (
      <Button
        label={`Import ${formatCount(workouts.length, 'workout')}`}
        onPress={() => startImport(job, history, fileUri)}
      />
    ) : (
      <Button label="Choose another file" onPress={resetImportFlow} />
    );
  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <List<HistoryExercise | SkippedRow>
        data={isSkippedShown ? skippedRows : exercises}
        extraData={job.mapping}
        keyExtractor={(item) => ('reason' in item ? String(item.lineNumber) : getMappingKey(item))}
        renderItem={({ item }) =>
          'reason' in item ? <SkippedRowItem {...item} /> : renderExercise(item)
        }
        ListHeaderComponent={listHeader}
        contentContainerStyle={styles.content}
      />
      {editedExercise && (
        <ExerciseMappingSheet
          exercise={editedExercise}
          mappedId={getMappedId(job.mapping, editedExercise)}
          onClose={() => setEditedExercise(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  hint: { paddingVertical: spacing.xs },
});
