import { listNamedEquipment } from '../../catalog/equipment';
import type { CatalogExercise } from '../../catalog/exercises';
import { tokenizeName } from '../../catalog/nameTokens';
import { mentionsExercise } from '../exerciseInference';
import { matchExercise } from '../exerciseMatching';
import { hasOnlyMuscleWords } from './headings';

const MAX_NAME_WORD_COUNT = 8;
/** For a name that contains a catalogue exercise, and so describes a variant of it. */
const MAX_VARIANT_WORD_COUNT = 14;
/** A longer remark is advice, and not part of a custom exercise's name. */
const MAX_QUALIFIER_WORD_COUNT = 3;
const MAX_LISTED_NAME_WORD_COUNT = 5;

/** Words that describe the sets, not the movement. */
const SET_DESCRIPTORS =
  /\b(?:heavy|light|medium|moderate|easy|volume|intensity|optional|main|accessory|(?:top|work(?:ing)?|drop|last|final|straight)[- ]?sets?|back[- ]?(?:offs?|downs?)|(?:work|ramp|build)(?:ing)?(?: up)? to(?: an?)?|(?:max|dynamic) effort|pyramid|rest[- ]pause|bbb|fsl|emom|total|alternate|sets?|reps?(?: range)?|\d ?(?:ct|count)(?= pause)|of|de|for|do|then|and|followed by|plus|ss)\b/gi;
const INSTRUCTION_WORDS =
  /^(?:rest|add|increase|decrease|reduce|repeat|deload|aim|try|keep|use|start|go|move|switch|drop|notes?|progress(?:ion)?|perform|complete|warm[- ]?up|train|eat|sleep|drink|take|omit|skip|avoid|stop|all|everything|tips?|remember|focus|always|never|don['’]?t|make|be|date\w*)\b|\b(?:if|when|once|until|you|your|should|is|are|will|because|every|between|weeks?|weekly|woche|semana|semaine|settimana|daily|(?:per|a|pro|al|par) (?:day|tag|día|jour)|going)\b/i;
const BRACKETED_TEXT = /[([][^)\]]*[)\]]?/g;
const REMARK = new RegExp(`${BRACKETED_TEXT.source}|(?: -|[:,]) .*`, 'g');
const POSTURE = /(?<![a-z])(?:standing|seated|lying|kneeling|alternating)(?![a-z])/i;
const VARIANT_TOKENS =
  /\b(?:paused|tempo|pin|board|chain|sling|deficit|block|box|incline|decline|floor|close|wide|reverse|front|seated|single|half|partial|safety|romanian|stiff|snatch|goblet|split|jump|elevated)\b/;

export interface ExerciseName {
  exerciseName: string;
  exercise: CatalogExercise | undefined;
  /** The words of `exerciseName` that identify the exercise. The others are a note on it. */
  identifyingText: string;
}

/** Removes surrounding punctuation, and closes a bracket that the name opened. */
function trimName(text: string): string {
  const name = /[\p{L}\p{N}](?:.*[\p{L}\p{M}\p{N}°])?/u.exec(text.replace(/ +/g, ' '))?.[0] ?? '';
  return /\([^)]*$/.test(name) ? `${name})` : name;
}

type NameMatch = Omit<ExerciseName, 'exerciseName'> & { exercise: CatalogExercise };

function matchDescribedName(name: string): NameMatch | undefined {
  for (const identifyingText of [name, name.replace(SET_DESCRIPTORS, ' ')]) {
    const exercise = matchExercise(identifyingText);
    if (exercise) return { exercise, identifyingText };
  }
  return undefined;
}

function countWords(text: string): number {
  return trimName(text).split(/ [^\p{L}]*/u).length;
}

/** Whether `remark` may turn `exercise` into another one. A variant must not count as a main lift. */
function mayNameVariant(remark: string, exercise: CatalogExercise): boolean {
  const tokens = tokenizeName(remark);
  const equipment = listNamedEquipment(tokens);
  if (equipment.length > 0 && !equipment.includes(exercise.equipment) && !/ or |\//.test(remark)) {
    return true;
  }
  if (!exercise.isMain || hasOnlyMuscleWords(remark)) return false;
  return tokens.length === 1 || VARIANT_TOKENS.test(tokens.join(' '));
}

function matchWithoutPosture(name: string): NameMatch | undefined {
  const match = matchDescribedName(name.replace(POSTURE, ' '));
  return match && !match.exercise.isMain && !POSTURE.test(match.exercise.name) ? match : undefined;
}

/** Matches a name as a plan writes it: with set descriptors, a posture or a remark. */
export function resolveName(text: string): ExerciseName {
  const exerciseName = trimName(text).replace(/^(?:of|de) /, '');
  const match = matchDescribedName(exerciseName);
  if (match) return { exerciseName, ...match };
  const baseName = exerciseName.replace(REMARK, ' ');
  const baseMatch = matchDescribedName(baseName) ?? matchWithoutPosture(baseName);
  const remarks = exerciseName.match(REMARK) ?? [];
  if (baseMatch && !remarks.some((remark) => mayNameVariant(remark, baseMatch.exercise))) {
    return { exerciseName, ...baseMatch };
  }
  const customName = trimName(
    exerciseName.replace(BRACKETED_TEXT, (remark) =>
      !baseMatch && countWords(remark) > MAX_QUALIFIER_WORD_COUNT ? '' : remark,
    ),
  );
  return { exerciseName: customName, exercise: undefined, identifyingText: customName };
}

/** Resolves the first of `A or B` and `A/B`. In `Barbell or dumbbell curl` they share the last words. */
export function resolveFirstAlternative(text: string): ExerciseName {
  const [firstText = '', ...otherTexts] = text
    .split(/[ (](?:or|o|ou|oder) |\/(?![^(]*\))/i)
    .filter(trimName);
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
    (/ (?:or|o|ou|oder) /i.test(text) ? firstName : resolveName(text))
  );
}

export function hasOnlySetDescriptors(text: string): boolean {
  return !/\p{L}/u.test(text.replace(SET_DESCRIPTORS, ''));
}

/** Whether text outside the catalogue can be the name of an exercise, as opposed to a sentence. */
export function isPlausibleName(text: string): boolean {
  const name = text.replace(BRACKETED_TEXT, '').trim();
  const wordCount = countWords(name);
  return (
    /\p{L}[\p{L}\p{M}]/u.test(name) &&
    (wordCount <= MAX_NAME_WORD_COUNT ||
      (wordCount <= MAX_VARIANT_WORD_COUNT && !/[.!?] /.test(name) && mentionsExercise(name))) &&
    !INSTRUCTION_WORDS.test(name) &&
    !hasOnlySetDescriptors(name)
  );
}

/** Whether a line without sets is advice, such as `Squat: keep your chest up`, and not a list of names. */
export function isAdvice(text: string): boolean {
  return text
    .replace(BRACKETED_TEXT, '')
    .split(/[,:;&+/]| - | (?:and|or) /)
    .some(
      (part) =>
        !matchExercise(part) &&
        (INSTRUCTION_WORDS.test(part.trim()) || countWords(part) > MAX_LISTED_NAME_WORD_COUNT),
    );
}
