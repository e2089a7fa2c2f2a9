import type { Card } from '@rackmates/core/models/cards';
import type { SplitDay } from '@rackmates/core/models/splits';
import type { Workout } from '@rackmates/core/models/workouts';
import { createCardTemplate } from '@rackmates/core/rules/cardStats';
import { updateElement } from '@rackmates/core/rules/splitEditing';
import { findDay } from '@rackmates/core/rules/splitRotation';
import { compareWithDay, type DayChange } from '@rackmates/core/rules/splitUpdates';
import { useEffect, useState, type ReactElement } from 'react';
import { updateSplit } from '../../actions/splits/splitActions';
import { useIsPreloaded } from '../../hooks/ui/useIsPreloaded';
import { getServices } from '../../services/appServices';
import { getExercise } from '../../stores/exercises/exercisesStore';
import { confirmAction } from '../../stores/overlays/dialogStore';
import { showToast } from '../../stores/overlays/toastStore';
import { useSplitOfferStore } from '../../stores/splits/splitOfferStore';
import { useSplits } from '../../stores/splits/splitsStore';
import { useWorkout } from '../../stores/workout/workoutsStore';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/format';
import { Button, Notice } from '../ui';
import { SaveAsSplitDaySheet } from './SaveAsSplitDaySheet';

/** The notice with two lines of text and the gap below it, at the default text size. */
export const SPLIT_OFFER_HEIGHT = 60 + spacing.md;
/** What fits in those two lines. A longer description is shown in a dialog. */
const MAX_INLINE_DESCRIPTION_LENGTH = 32;

interface SplitUpdate {
  dayName: string;
  changes: DayChange[];
  applyChanges: () => void;
}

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

const clearOffer = (): void => useSplitOfferStore.setState({ workoutId: null });

/** Returns an update once, after finishing a workout that differs from its day. */
export function useSplitUpdate(workoutId: string): SplitUpdate | null {
  const isOffered = useSplitOfferStore((offer) => offer.workoutId === workoutId);
  // A preloaded card mounts before the offer is made, and is laid out as it will be with it.
  const isPreloaded = useIsPreloaded();
  useEffect(() => clearOffer, []);
  const workout = useWorkout(workoutId);
  const dayId = workout?.splitDayId ?? null;
  const split = useSplits().find((candidate) => findDay(candidate, dayId));
  const day = split && findDay(split, dayId);
  if (!(isOffered || isPreloaded) || !workout || !day) return null;
  const { changes, items } = compareWorkout(day, workout);
  if (changes.length === 0) return null;

  const applyChanges = (): void => {
    updateSplit(split.id, ({ days }) => ({
      days: updateElement(days, day.id, (storedDay) => ({ ...storedDay, items })),
    }));
    clearOffer();
    showToast({ message: `${day.name} updated` });
  };

  return { dayName: day.name, changes, applyChanges };
}

/** Ignoring it changes nothing. */
export function SplitUpdateOffer({ dayName, changes, applyChanges }: SplitUpdate): ReactElement {
  const description = changes.map(describeChange).join(', ');
  const question = `Keep for next time: ${description}?`;
  const isInline = description.length <= MAX_INLINE_DESCRIPTION_LENGTH;

  async function confirmChanges(): Promise<void> {
    const text = { title: `Update ${dayName}`, message: question, confirmLabel: 'Keep changes' };
    if (await confirmAction(text)) applyChanges();
  }

  return (
    <Notice
      icon="event-note"
      message={isInline ? question : `Keep ${formatCount(changes.length, 'change')} for next time?`}
    >
      <Button
        label="Update split"
        variant="link"
        size="pill"
        onPress={isInline ? applyChanges : confirmChanges}
      />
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
