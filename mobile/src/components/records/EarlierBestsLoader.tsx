import type { Workout } from '@rackmates/core/models/workouts';
import { listExerciseIds } from '@rackmates/core/rules/workoutStats';
import { memo, useEffect, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';
import { useHistoryQuery } from '../../hooks/history/useHistoryQuery';
import { useIsHistoryComplete } from '../../hooks/history/useIsHistoryComplete';
import { listEarlierBests } from '../../services/history/reads/bestReads';
import { useEarlierBestsStore } from '../../stores/records/earlierBestsStore';
import { AfterPaint } from '../ui';

interface LoaderProps {
  workout: Workout;
}

function EarlierBestsQuery({ workout }: LoaderProps): null {
  const { id: workoutId, startedAt } = workout;
  const { data: bests } = useHistoryQuery(listEarlierBests, listExerciseIds([workout]), startedAt);
  useEffect(() => {
    if (bests) useEarlierBestsStore.setState({ workoutId, bests });
  }, [bests, workoutId]);
  return null;
}

const listInputs = ({ workout }: LoaderProps): unknown[] => [
  workout.id,
  workout.startedAt,
  ...listExerciseIds([workout]),
];

/** Fills `useEarlierBestsStore`. A tick does not re-render it. */
export const EarlierBestsLoader = memo(
  function EarlierBestsLoader(props: LoaderProps): ReactNode {
    return (
      useIsHistoryComplete() && (
        <AfterPaint>
          <EarlierBestsQuery {...props} />
        </AfterPaint>
      )
    );
  },
  (previous, next) => shallow(listInputs(previous), listInputs(next)),
);
