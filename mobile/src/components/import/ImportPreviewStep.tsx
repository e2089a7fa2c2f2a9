import { applyColumnRoles, type HistoryColumn } from '@rackmates/core/import/history/columns';
import type { HistoryExercise } from '@rackmates/core/import/history/exercises';
import type { SkippedRow } from '@rackmates/core/import/history/tableReading';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { openColumnEditor } from '../../actions/import/historyFile';
import { startImport } from '../../actions/import/importUpload';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { resetImportFlow, type ImportFlow } from '../../stores/import/importFlowStore';
import { getMappedId } from '../../stores/import/importJobStore';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { Button, ChipGroup, Column, List, ListRow, Screen, Text } from '../ui';
import { ColumnRow } from './ColumnRow';
import { ExerciseMappingSheet } from './ExerciseMappingSheet';
import { FirstWorkoutCard } from './FirstWorkoutCard';
import { HistoryFileCard } from './HistoryFileCard';
import { SKIP_REASON_MESSAGES } from './importLabels';
import { SheetChips } from './SheetChips';

type ImportPreviewStepProps = Extract<ImportFlow, { step: 'preview' }> & { header: ReactElement };

type PreviewItem = HistoryExercise | HistoryColumn | SkippedRow;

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
  sheets,
  table,
}: ImportPreviewStepProps): ReactElement {
  const { workouts, skippedRows, ignoredCells } = history;
  const columns = applyColumnRoles(table.columns, job.options.columnRoles);
  const [sectionName, setSectionName] = useState(workouts.length > 0 ? 'exercises' : 'skipped');
  const [editedExercise, setEditedExercise] = useState<HistoryExercise | null>(null);
  const exercises = useMemo(() => [...history.exercises].sort(compareForReview), [history]);
  const sections = [
    {
      value: 'exercises',
      label: 'Exercises',
      items: exercises,
      hint: 'Tap an exercise to change its match.',
    },
    {
      value: 'columns',
      label: 'Columns',
      items: columns,
      hint: 'Tap a column to change how it is read.',
    },
    {
      value: 'skipped',
      label: formatCount(skippedRows.length, 'skipped row'),
      items: skippedRows,
      hint: "These rows won't be imported.",
    },
    {
      value: 'ignored',
      label: `${formatCount(ignoredCells.length, 'value')} left out`,
      items: ignoredCells,
      hint: 'The rest of each row is imported.',
    },
  ].filter(({ items }) => items.length > 0);
  const section = sections.find(({ value }) => value === sectionName) ?? sections[0];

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
  const renderItem = (item: PreviewItem): ReactElement => {
    if ('reason' in item) return <SkippedRowItem {...item} />;
    return 'samples' in item ? (
      <ColumnRow column={item} onPress={openColumnEditor} />
    ) : (
      renderExercise(item)
    );
  };
  const listHeader = (
    <Column gap="sm">
      <SheetChips sheets={sheets} job={job} />
      <HistoryFileCard history={history} columns={columns} options={job.options} />
      <FirstWorkoutCard history={history} mapping={job.mapping} />
      <ChipGroup
        label="Section"
        options={sections}
        value={section?.value ?? ''}
        onChange={setSectionName}
      />
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        {section?.hint}
      </Text>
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
      <List<PreviewItem>
        data={section?.items ?? []}
        extraData={job.mapping}
        keyExtractor={(_, index) => `${section?.value}:${index}`}
        renderItem={({ item }) => renderItem(item)}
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
