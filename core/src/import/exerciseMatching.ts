import { listCatalogExercises, type CatalogExercise } from '../catalog/exercises';
import { splitNameWords, tokenizeName } from '../catalog/nameTokens';

/** Distinguishes two custom exercises, although `tokenizeName` drops it or loses its order. */
const QUALIFIER = /\b(?:weighted|no \S+|\S+ to \S+)/g;

let exercisesByNameKey: Map<string, CatalogExercise> | undefined;

function joinTokens(tokens: readonly string[]): string {
  return [...new Set(tokens)].sort().join(' ');
}

/** Two names denote the same custom exercise when their keys are equal. */
export function getExerciseNameKey(name: string): string {
  const qualifiers = splitNameWords(name).join(' ').match(QUALIFIER) ?? [];
  // A name of only symbols or stop words has no tokens and must not equal every other such name.
  return joinTokens([...tokenizeName(name), ...qualifiers]) || name.trim().toLowerCase();
}

/** Returns the key of the name and of each alias, with and without the exercise's equipment. */
export function listExerciseNameKeys({ name, aliases, equipment }: CatalogExercise): string[] {
  return [name, ...aliases]
    .map(tokenizeName)
    .flatMap((tokens) => [joinTokens(tokens), joinTokens([...tokens, equipment.toLowerCase()])]);
}

/**
 * Returns the catalogue exercise whose name or alias has exactly the tokens of `name`. Any further
 * word or other equipment prevents the match, so a variant never resolves to its main lift.
 */
export function matchExercise(name: string): CatalogExercise | undefined {
  exercisesByNameKey ??= new Map(
    listCatalogExercises().flatMap((exercise) =>
      listExerciseNameKeys(exercise).map((nameKey) => [nameKey, exercise] as const),
    ),
  );
  return exercisesByNameKey.get(joinTokens(tokenizeName(name)));
}
