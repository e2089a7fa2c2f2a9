import { listPerformances } from '@rackmates/core/rules/lastTime';
import { MAX_SUGGESTION_SESSIONS } from '@rackmates/core/rules/suggestions/context';
import { suggestNextSet, type SuggestedValues } from '@rackmates/core/rules/suggestions/nextSet';
import { findRecordReps, wouldSetRecord } from '@rackmates/core/rules/suggestions/recordReps';
import { findSet } from '@rackmates/core/rules/workoutProgress';
import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { listRecentWorkouts } from '../../services/history/reads/exerciseReads';
import { useUnit } from '../../stores/account/authStore';
import { useExercise } from '../../stores/exercises/exercisesStore';
import { useAvailableLoads } from '../../stores/gyms/gymsStore';
import { getHistorySummary } from '../../stores/history/summaryStore';
import type { WorkoutEditor } from '../../stores/workout/editor';
import { sizes, spacing } from '../../theme';
import { formatSet } from '../../utils/format';
import { Row } from '../ui';
import { BottomBarButton } from './BottomBarButton';
import { NextSetLine } from './NextSetLine';
import type { SuggestedRow } from './useSuggestedRow';

/** A record is mentioned when it is at most this many reps above the row's, or among the suggestions. */
const RECORD_REP_MARGIN = 2;

function useSuggestions(row: SuggestedRow) {
  const { exerciseId } = row.block;
  const unit = useUnit();
  const exercise = useExercise(exerciseId);
  const loads = useAvailableLoads(exerciseId);
  const { data: workouts, isPending } = useHistoryQuery(listRecentWorkouts, {
    exerciseId,
    workoutCount: MAX_SUGGESTION_SESSIONS,
  });
  return useMemo(() => {
    const isOfExercise = (item: { exerciseId: string }): boolean => item.exerciseId === exercise.id;
    const summary = getHistorySummary();
    const recordCandidates = summary.recordCandidates.filter(isOfExercise);
    const recordContext = { ...row, exercise, recordCandidates };
    // Last time's numbers are there before the history has been downloaded.
    const performances = (
      workouts?.length ? workouts.flatMap(listPerformances) : summary.performances
    ).filter(isOfExercise);
    const suggestions = (
      isPending ? [] : suggestNextSet({ ...row, performances, unit, loads })
    ).map((values) => ({
      values,
      label: formatSet({ ...row.set, ...values }, exercise.trackingType, unit),
      isRecord: wouldSetRecord(values, recordContext),
    }));
    return { suggestions, recordContext };
  }, [row, exercise, unit, loads, workouts, isPending]);
}

function formatRecordHint(recordReps: number | undefined): string | undefined {
  if (recordReps === undefined) return undefined;
  return recordReps === 1 ? 'This weight is a record.' : `${recordReps} reps is a record.`;
}

interface SetSuggestionsProps {
  editor: WorkoutEditor;
  row: SuggestedRow;
  onSelect: (values: SuggestedValues) => void;
}

/** Names the next set and its record, above a row of chips that keeps its height while they load. */
export const SetSuggestions = memo(function SetSuggestions({
  editor,
  row,
  onSelect,
}: SetSuggestionsProps) {
  const { suggestions, recordContext } = useSuggestions(row);
  const weightKg = useDeferredValue(
    useStore(editor, ({ workout }) => (findSet(workout, row.set.id) ?? row).set.weightKg),
  );
  const recordHint = useMemo(() => {
    const suggestedReps = suggestions.flatMap(({ values }) =>
      values.weightKg === weightKg ? values.reps : [],
    );
    const maxReps = Math.max(row.set.reps + RECORD_REP_MARGIN, ...suggestedReps);
    return formatRecordHint(findRecordReps(weightKg, maxReps, recordContext));
  }, [row, weightKg, suggestions, recordContext]);
  return (
    <>
      <NextSetLine editor={editor} hint={recordHint} />
      <Row role="group" aria-label="Suggestions" gap="sm" style={styles.chips}>
        {suggestions.map(({ values, label, isRecord }, index) => (
          <BottomBarButton
            key={index}
            label={label}
            tag={isRecord ? 'PR' : undefined}
            accessibilityHint="Fills in your next set"
            onPress={() => onSelect(values)}
            style={styles.chip}
          />
        ))}
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  chips: { minHeight: sizes.touchTarget },
  chip: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});
