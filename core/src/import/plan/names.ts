import type { CatalogExercise } from '../../catalog/exercises';
import { matchExercise } from '../exerciseMatching';

const MAX_NAME_WORD_COUNT = 7;

/** Words that describe the sets, not the movement. */
const SET_DESCRIPTORS =
  /\b(?:heavy|light|medium|moderate|easy|volume|intensity|optional|main|accessory|(?:top|work(?:ing)?|drop|last|final|straight)[- ]?sets?|back[- ]?(?:offs?|downs?)|(?:work|ramp|build)(?:ing)?(?: up)? to(?: an?)?|(?:max|dynamic) effort|pyramid|rest[- ]pause|bbb|fsl|emom|total|sets?|reps?|\d ?(?:ct|count)(?= pause)|of|de|for|do|then|and|followed by|plus|ss)\b/gi;
const INSTRUCTION_WORDS =
  /^(?:rest|add|increase|decrease|reduce|repeat|deload|aim|try|keep|use|start|go|move|switch|drop|notes?|progress(?:ion)?|perform|complete|warm[- ]?up|train|eat|sleep|drink|take|all|everything)\b|\b(?:if|when|once|until|you|your|should|is|are|between|weeks?|weekly)\b/i;
const BRACKETED_TEXT = /[([][^)\]]*[)\]]?/g;

export interface ExerciseName {
  exerciseName: string;
  exercise: CatalogExercise | undefined;
}

/** Removes surrounding punctuation, and closes a bracket that the name opened. */
function trimName(text: string): string {
  const name = /[\p{L}\p{N}](?:.*[\p{L}\p{M}\p{N}°])?/u.exec(text)?.[0] ?? '';
  return /\([^)]*$/.test(name) ? `${name})` : name;
}

function matchDescribedName(name: string): CatalogExercise | undefined {
  return matchExercise(name) ?? matchExercise(name.replace(SET_DESCRIPTORS, ' '));
}

/** Matches a name as a plan writes it, with set descriptors or a cue in brackets or after a dash. */
export function resolveName(text: string): ExerciseName {
  const exerciseName = trimName(text);
  const exercise = matchDescribedName(exerciseName);
  if (exercise) return { exerciseName, exercise };
  const baseExercise = matchDescribedName(
    exerciseName.replace(BRACKETED_TEXT, ' ').replace(/(?: -|:) .*/, ''),
  );
  // The omitted text may name a variant, which must not count as the main lift.
  return { exerciseName, exercise: baseExercise?.isMain ? undefined : baseExercise };
}

/** Resolves the first of `A or B` and `A/B`. In `Barbell or dumbbell curl` they share the last words. */
export function resolveFirstAlternative(text: string): ExerciseName {
  const [firstText = '', ...otherTexts] = text.split(/[ (]or |\/(?![^(]*\))/i).filter(trimName);
  const firstName = resolveName(firstText);
  if (firstName.exercise || otherTexts.length === 0) return firstName;
  const lastWords = trimName(otherTexts.at(-1) ?? '').split(' ');
  const completedNames = lastWords
    .slice(1, MAX_NAME_WORD_COUNT)
    .map((_, index) =>
      resolveName([firstName.exerciseName, ...lastWords.slice(index + 1)].join(' ')),
    );
  return (
    completedNames.find(({ exercise }) => exercise) ??
    (/ or /i.test(text) ? firstName : resolveName(text))
  );
}

export function hasOnlySetDescriptors(text: string): boolean {
  return !/\p{L}/u.test(text.replace(SET_DESCRIPTORS, ''));
}

/** Whether text outside the catalogue can be the name of an exercise, as opposed to a sentence. */
export function isPlausibleName(text: string): boolean {
  const name = text.replace(BRACKETED_TEXT, '').trim();
  return (
    /\p{L}[\p{L}\p{M}]/u.test(name) &&
    name.split(' ').length <= MAX_NAME_WORD_COUNT &&
    !INSTRUCTION_WORDS.test(name) &&
    !hasOnlySetDescriptors(name)
  );
}
