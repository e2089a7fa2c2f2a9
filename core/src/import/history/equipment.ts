import { BAR_TYPE_BY_EQUIPMENT, listNamedEquipment } from '../../catalog/equipment';
import { tokenizeName } from '../../catalog/nameTokens';
import { matchExercise } from '../exerciseMatching';

const NO_EQUIPMENT = /^(?:|-|none|other|default|standard|normal|regular|n\/?a|null)$/i;

/** Adds the row's equipment to `name`, unless the name alone already denotes the exercise with it. */
export function qualifyExerciseName(name: string, equipmentText: string): string {
  const equipment = equipmentText.trim();
  if (NO_EQUIPMENT.test(equipment) || !name.trim()) return name;
  const nameTokens = tokenizeName(name);
  const equipmentTokens = tokenizeName(equipment);
  if (equipmentTokens.every((token) => nameTokens.includes(token))) return name;

  const qualifiedName = `${name.trim()} (${equipment})`;
  const exercise = matchExercise(name);
  const qualifiedExercise = matchExercise(qualifiedName);
  if (!exercise || qualifiedExercise)
    return exercise && exercise === qualifiedExercise ? name : qualifiedName;
  // A lat pulldown on a "machine" or a pull-up on a "bar" is the usual one. A main lift sets a rank, so it must match exactly.
  const isUsual = listNamedEquipment(equipmentTokens).every(
    (named) => named === 'machine' && BAR_TYPE_BY_EQUIPMENT[named] === exercise.barType,
  );
  return isUsual && !exercise.isMain ? name : qualifiedName;
}
