import type { Equipment } from '@rackmates/core/catalog/equipment';
import { findCatalogExercise } from '@rackmates/core/catalog/exercises';
import type {
  BarType,
  Exercise,
  Muscle,
  MuscleGroup,
  TrackingType,
} from '@rackmates/core/models/exercises';
import type { ChipOption } from '../ui';

export const MUSCLE_GROUP_LABELS: Record<MuscleGroup, string> = {
  chest: 'Chest',
  back: 'Back',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  glutes: 'Glutes',
  calves: 'Calves',
  core: 'Core',
  fullBody: 'Full body',
  cardio: 'Cardio',
  other: 'Other',
};

export const MUSCLE_LABELS: Record<Muscle, string> = {
  chest: 'Chest',
  back: 'Back',
  traps: 'Traps',
  lowerBack: 'Lower back',
  shoulders: 'Shoulders',
  biceps: 'Biceps',
  triceps: 'Triceps',
  forearms: 'Forearms',
  abs: 'Abs',
  obliques: 'Obliques',
  quads: 'Quads',
  hamstrings: 'Hamstrings',
  glutes: 'Glutes',
  adductors: 'Inner thighs',
  calves: 'Calves',
  shins: 'Shins',
  neck: 'Neck',
};

export const BAR_TYPE_LABELS: Record<BarType, string> = {
  barbell: 'Barbell',
  dumbbell: 'Dumbbell',
  machine: 'Machine or cable',
  body: 'Bodyweight',
};

export const TRACKING_TYPE_LABELS: Record<TrackingType, string> = {
  weighted: 'Weight and reps',
  bodyweight: 'Reps and added weight',
  assisted: 'Reps and assistance',
  timed: 'Time',
  distance: 'Distance and time',
  weightedDistance: 'Weight and distance',
};

export const EQUIPMENT_LABELS: Record<Equipment, string> = {
  barbell: 'Barbell',
  ezBar: 'EZ bar',
  trapBar: 'Trap bar',
  dumbbell: 'Dumbbell',
  kettlebell: 'Kettlebell',
  cable: 'Cable',
  machine: 'Machine',
  smithMachine: 'Smith machine',
  landmine: 'Landmine',
  plate: 'Plate',
  other: 'Other kit',
  band: 'Band',
  bodyweight: 'Bodyweight',
};

export function createChipOptions<Value extends string>(
  labels: Record<Value, string>,
): ChipOption<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

/** "Chest · Barbell". A custom exercise adds what it tracks if that is unusual, since two can share a name. */
export function describeExercise({ id, muscleGroup, barType, trackingType }: Exercise): string {
  const equipment = findCatalogExercise(id)?.equipment;
  const equipmentLabel = equipment ? EQUIPMENT_LABELS[equipment] : BAR_TYPE_LABELS[barType];
  const isUsualType = trackingType === (barType === 'body' ? 'bodyweight' : 'weighted');
  const trackingLabels = equipment || isUsualType ? [] : [TRACKING_TYPE_LABELS[trackingType]];
  return [MUSCLE_GROUP_LABELS[muscleGroup], equipmentLabel, ...trackingLabels].join(' · ');
}
