import { countDoneSets } from '@rackmates/core/rules/workoutStats';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import { subscribeToSummary } from '../../stores/history/summaryStore';
import { getNewBests, useEarlierBestsStore } from '../../stores/records/earlierBestsStore';
import { getWorkoutPrs } from '../../stores/records/recordsStore';
import { getWorkout } from '../../stores/workout/workoutsStore';
import { runAfterPaint } from '../../utils/runAfterPaint';

/** A `pr` is posted to the crew, and a `best` is not. */
export type RecordMark = 'pr' | 'best';

function computeRecordMarks(workoutId: string): ReadonlyMap<string, RecordMark> {
  const workout = getWorkout(workoutId);
  const marks = new Map<string, RecordMark>();
  if (!workout || countDoneSets(workout) === 0) return marks;
  for (const { set } of getNewBests(workout)) marks.set(set.id, 'best');
  for (const { setId } of getWorkoutPrs(workout)) marks.set(setId, 'pr');
  return marks;
}

/** Returns the marks by set id. They follow a change once it is painted, so that they delay no tick. */
export function useRecordMarks(workoutId: string): ReadonlyMap<string, RecordMark> {
  const [marks, setMarks] = useState(() => computeRecordMarks(workoutId));

  useEffect(() => {
    function updateMarks(): void {
      const nextMarks = computeRecordMarks(workoutId);
      if (!shallow(marks, nextMarks)) setMarks(nextMarks);
    }
    let cancelUpdate = runAfterPaint(updateMarks);
    const subscriptions = [subscribeToSummary, useEarlierBestsStore.subscribe].map((subscribe) =>
      subscribe(() => {
        cancelUpdate();
        cancelUpdate = runAfterPaint(updateMarks);
      }),
    );
    return () => {
      cancelUpdate();
      for (const unsubscribe of subscriptions) unsubscribe();
    };
  }, [workoutId, marks]);

  return marks;
}
