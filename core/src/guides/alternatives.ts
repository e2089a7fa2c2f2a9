import type { Equipment } from '../catalog/equipment';
import {
  findCatalogExercise,
  listCatalogExercises,
  type CatalogExercise,
} from '../catalog/exercises';
import type { BarType, Exercise } from '../models/exercises';
import type { GymDraft } from '../models/gyms';
import { hasEquipment } from '../rules/gyms';
import type { Movement } from './movementGroups';
import { findMovementGroup, getExerciseMuscles } from './muscles';

export interface Alternatives<Candidate> {
  sameMovement: Candidate[];
  /** Another movement for the exercise's main muscle. */
  sameMuscles: Candidate[];
}

/** A custom exercise needs any one of these. */
const EQUIPMENT_BY_BAR_TYPE: Record<BarType, readonly Equipment[]> = {
  barbell: ['barbell'],
  dumbbell: ['dumbbell', 'kettlebell'],
  machine: ['machine', 'cable'],
  body: ['bodyweight'],
};
/** These are not chosen for a muscle, so only another of their kind replaces one. */
const UNTARGETED_MOVEMENTS: readonly (Movement | undefined)[] = [
  'cardio',
  'conditioning',
  'mobility',
];
const OTHER_GROUP_PENALTY = 3.5;
/** Matches the ids of the bodyweight exercises that hang from a bar. */
const HANGING_ID_PATTERN = /pull-up|chin-up|muscle-up|hang|toes-to-bar|knees-to-elbows|lever/;

function isAvailable({ id, barType }: Exercise, gym: GymDraft | undefined): boolean {
  const equipment = findCatalogExercise(id)?.equipment;
  // A gym cannot list a sled or a log, so it is not assumed to have one.
  if (equipment === 'other') return gym === undefined;
  if (gym && equipment === 'bodyweight' && HANGING_ID_PATTERN.test(id))
    return gym.equipment.includes('pullUpBar');
  return (equipment ? [equipment] : EQUIPMENT_BY_BAR_TYPE[barType]).some((kind) =>
    hasEquipment(gym, kind),
  );
}

function findMovement({ id, muscleGroup }: Exercise): Movement | undefined {
  return muscleGroup === 'cardio' ? 'cardio' : findMovementGroup(id)?.movement;
}

/** Lower is closer. A usual exercise with slightly different muscles precedes a rare variation. */
function getRank({ id, muscleGroup }: Exercise, replacedExercise: Exercise): number {
  const groupIndex = findMovementGroup(replacedExercise.id)?.exerciseIds.indexOf(id) ?? -1;
  if (groupIndex >= 0) return groupIndex;
  // The catalogue lists each muscle group's most common exercises first.
  const catalog = listCatalogExercises();
  const firstIndex = catalog.findIndex((exercise) => exercise.muscleGroup === muscleGroup);
  return catalog.findIndex((exercise) => exercise.id === id) - firstIndex + OTHER_GROUP_PENALTY;
}

/** Returns the `candidates` that can replace `exercise` at `gym`, the closest first. */
export function findAlternatives<Candidate extends Exercise>(
  exercise: Exercise,
  candidates: readonly Candidate[],
  gym: GymDraft | undefined,
): Alternatives<Candidate> {
  const movement = findMovement(exercise);
  const isUntargeted = UNTARGETED_MOVEMENTS.includes(movement);
  const { primary } = getExerciseMuscles(exercise);
  const alternatives: Alternatives<Candidate> = { sameMovement: [], sameMuscles: [] };
  for (const candidate of candidates) {
    if (candidate.id === exercise.id || !isAvailable(candidate, gym)) continue;
    const candidateMovement = findMovement(candidate);
    const candidateMuscles = getExerciseMuscles(candidate).primary;
    if (movement && candidateMovement === movement) {
      if (isUntargeted || candidateMuscles.some((muscle) => primary.includes(muscle)))
        alternatives.sameMovement.push(candidate);
    } else if (!isUntargeted && !UNTARGETED_MOVEMENTS.includes(candidateMovement)) {
      if (candidateMuscles.some((muscle) => muscle === primary[0]))
        alternatives.sameMuscles.push(candidate);
    }
  }
  alternatives.sameMovement.sort(
    (left, right) => getRank(left, exercise) - getRank(right, exercise),
  );
  return alternatives;
}

/** Returns the closest exercise of the same movement for each other kind of equipment at `gym`. */
export function listEquipmentAlternatives(
  exercise: CatalogExercise,
  gym: GymDraft | undefined,
): CatalogExercise[] {
  const candidates = listCatalogExercises().filter(
    ({ equipment }) => equipment !== exercise.equipment,
  );
  return findAlternatives(exercise, candidates, gym).sameMovement.filter(
    (candidate, _, all) =>
      all.find(({ equipment }) => equipment === candidate.equipment) === candidate,
  );
}
