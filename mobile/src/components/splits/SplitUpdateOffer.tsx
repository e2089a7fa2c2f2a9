import type { Card } from '@rackmates/core/models/cards';
import type { SplitDay } from '@rackmates/core/models/splits';
import type { Workout } from '@rackmates/core/models/workouts';
import { createCardTemplate } from '@rackmates/core/rules/cardStats';
import { updateElement } from '@rackmates/core/rules/splitEditing';
import { findDay } from '@rackmates/core/rules/splitRotation';
import { compareWithDay, type DayChange } from '@rackmates/core/rules/splitUpdates';
import { useEffect, useState, type ReactElement } from 'react';
import { updateSplit } from '../../actions/splits/splitActions';
import { getServices } from '../../services/appServices';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { showToast } from '../../stores/overlays/toastStore';
import { useSplitOfferStore } from '../../stores/splits/splitOfferStore';
import { useSplits } from '../../stores/splits/splitsStore';
import { useWorkout } from '../../stores/workout/workoutsStore';
import { formatCount } from '../../utils/format';
import { Button, Notice } from '../ui';
import { SaveAsSplitDaySheet } from './SaveAsSplitDaySheet';

function describeChange(change: DayChange): string {
  if (change.type === 'order') return 'the new order';
  const { name } = getExercise(change.exerciseId);
  switch (change.type) {
    case 'added':
      return `${name} added`;
    case 'removed':
      return `no ${name}`;
    case 'replaced':
      return `${name} instead of ${getExercise(change.previousExerciseId).name}`;
    case 'sets': {
      const noun = change.setCountChange > 0 ? 'more set' : 'fewer set';
      return `${formatCount(Math.abs(change.setCountChange), noun)} of ${name}`;
    }
  }
}

function compareWorkout(day: SplitDay, workout: Workout): ReturnType<typeof compareWithDay> {
  return compareWithDay(day, workout, { getExercise, generateId: getServices().generateId });
}

/** Appears once, after finishing a workout that differs from its day. Ignoring it changes nothing. */
export function SplitUpdateOffer({ workoutId }: { workoutId: string }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(() => useSplitOfferStore.getState().workoutId === workoutId);
  useEffect(() => useSplitOfferStore.setState({ workoutId: null }), []);
  const workout = useWorkout(workoutId);
  const dayId = workout?.splitDayId ?? null;
  const split = useSplits().find((candidate) => findDay(candidate, dayId));
  const day = split && findDay(split, dayId);
  if (!isOpen || !workout || !day) return null;
  const { changes, items } = compareWorkout(day, workout);
  if (changes.length === 0) return null;

  const applyChanges = (): void => {
    updateSplit(split.id, ({ days }) => ({
      days: updateElement(days, day.id, (storedDay) => ({ ...storedDay, items })),
    }));
    setIsOpen(false);
    showToast({ message: `${day.name} updated` });
  };

  return (
    <Notice
      icon="event-note"
      message={`Keep for next time: ${changes.map(describeChange).join(', ')}?`}
    >
      <Button label="Update split" variant="link" size="pill" onPress={applyChanges} />
    </Notice>
  );
}

/** For a workout that followed no split day. */
export function SaveAsSplitDayButton({ card }: { card: Card }): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (useWorkout(card.id)?.splitDayId !== null) return null;
  return (
    <>
      <Button
        label="Save as a split day"
        icon="playlist-add"
        variant="plain"
        size="medium"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SaveAsSplitDaySheet template={createCardTemplate(card)} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
