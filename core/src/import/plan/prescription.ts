import type { Exercise } from '../../models/exercises';
import { TRACKING_DEFINITIONS } from '../../rules/tracking';
import { findLoadUnit, isEffort, readLoad, readRestSec, readRpe, type PlanLoad } from './modifiers';
import { parseScheme, type SchemeTerm, type WrittenSets } from './scheme';
import type { Token } from './tokenizer';

/** A smaller number without a unit is more often a tempo or an index than a weight. */
const MIN_BARE_WEIGHT = 11;

export interface WrittenGroup extends WrittenSets {
  /** The last set is for as many reps as possible. */
  isAmrap?: boolean;
  load?: PlanLoad;
  rpe?: number;
}

/** Everything that the quantities of one exercise say. */
export interface Prescription {
  groups: WrittenGroup[];
  restSec: number | null;
  isAmbiguous: boolean;
  /** The tokens that the other fields express in full. Any other token belongs in the note. */
  usedTokens: Token[];
  /** A set count such as `3-4`, of which `groups` has the lower bound. */
  setCountRange: Token | undefined;
}

interface NamedExercise {
  exerciseName: string;
  exercise: Exercise | undefined;
}

interface ModifiedTerm extends SchemeTerm {
  modifiers: Token[];
}

function listTermTokens({ sets, countToken, loadToken }: SchemeTerm): Token[] {
  return [countToken, loadToken, ...sets.map(({ target }) => target)].flatMap(
    (token) => token ?? [],
  );
}

/** Reads `Push-ups 25×3` and `Plank 60×3` as 3 sets. */
function swapUnitlessLoad(
  terms: readonly SchemeTerm[],
  { exercise, exerciseName }: NamedExercise,
): SchemeTerm | undefined {
  const { loadToken, sets = [] } = terms[0] ?? {};
  const countToken = terms.length === 1 && sets.length === 1 ? sets[0]?.target : null;
  const isUnloaded = exercise?.barType === 'body' && !/weighted/i.test(exerciseName);
  return isUnloaded && loadToken?.kind === 'n' && countToken?.kind === 'n'
    ? { countToken, sets: [{ count: countToken.value, target: loadToken }] }
    : undefined;
}

/** A token modifies the term before it, or the next one when a separator precedes it: `100 kg 3×5, 110 kg 1×3`. */
function assignModifiers(terms: readonly SchemeTerm[], tokens: readonly Token[]): ModifiedTerm[] {
  const modifiedTerms = terms.map((term): ModifiedTerm => ({ ...term, modifiers: [] }));
  const termsByToken = new Map(
    modifiedTerms.flatMap((term) => listTermTokens(term).map((token) => [token, term] as const)),
  );
  let currentTerm = modifiedTerms[0];
  for (const token of tokens) {
    const term = termsByToken.get(token);
    if (!term) currentTerm?.modifiers.push(token);
    else if (currentTerm && term !== currentTerm) {
      const separatorIndex = currentTerm.modifiers.findLastIndex(({ kind }) =>
        ',/+'.includes(kind),
      );
      if (separatorIndex >= 0) term.modifiers = currentTerm.modifiers.splice(separatorIndex);
      currentTerm = term;
    }
  }
  return modifiedTerms;
}

function listLoadTokens({ loadToken, modifiers }: ModifiedTerm, name: NamedExercise): Token[] {
  const { weightRole } = TRACKING_DEFINITIONS[name.exercise?.trackingType ?? 'bodyweight'];
  if (weightRole === null) return [];
  if (loadToken) return [loadToken];
  // Beside a barbell lift, `+2.5 kg` is an increment.
  const acceptsAddedLoad = weightRole === 'added' || name.exercise?.barType === 'body';
  const tokens = modifiers.filter(
    (token) =>
      ('nL'.includes(token.kind) || (token.role === 'at' && !isEffort(token))) &&
      (acceptsAddedLoad || !token.text.includes('+')),
  );
  return tokens.filter(
    (token) =>
      token.kind !== 'n' ||
      token.value >= MIN_BARE_WEIGHT ||
      (modifiers[modifiers.indexOf(token) + 1]?.kind === '/' && tokens.at(-1)?.kind === 'L'),
  );
}

/** Gives each set its own value when there is one per set, and otherwise all sets the first. */
function applyValues(
  groups: readonly WrittenGroup[],
  tokens: readonly Token[],
  readValue: (token: Token) => Partial<WrittenGroup> | null,
  usedTokens: Token[],
): WrittenGroup[] {
  const setCount = groups.reduce((sum, { count }) => sum + (count ?? 0), 0);
  const isPerSet = tokens.length > 1 && tokens.length === setCount;
  const values = tokens.slice(0, isPerSet ? setCount : 1).map((token) => {
    const value = readValue(token);
    if (value && token.maxValue === null && (isPerSet || tokens.length === 1))
      usedTokens.push(token);
    return value;
  });
  if (!isPerSet) return groups.map((group) => ({ ...group, ...values[0] }));
  return groups
    .flatMap(({ count, isAmrap, ...group }) =>
      Array.from({ length: count ?? 0 }, (_, index) => ({
        ...group,
        count: 1,
        isAmrap: isAmrap && index + 1 === count,
      })),
    )
    .map((group, index) => ({ ...group, ...values[index] }));
}

function readTermGroups(
  term: ModifiedTerm,
  name: NamedExercise,
  usedTokens: Token[],
): WrittenGroup[] {
  const { sets, modifiers, loadToken } = term;
  const amrapToken = modifiers.find(({ kind, value }) => kind === 'F' && value === 0);
  const baseToken = modifiers.find(
    ({ role }) => role === 'topSetBase' || role === 'trainingMaxBase',
  );
  usedTokens.push(
    ...listTermTokens(term).filter((token) => token !== loadToken || token.value === 0),
    ...modifiers.filter((token) => token === baseToken || /^amr?ap$/i.test(token.text)),
  );
  const groups = sets.map((written, index) => ({
    ...written,
    isAmrap: written.target?.text.includes('+') || (amrapToken && index === sets.length - 1),
  }));
  const loadTokens = listLoadTokens(term, name);
  const listUnit = findLoadUnit(loadTokens.at(-1)?.text ?? '');
  const readLoadField = (token: Token): Partial<WrittenGroup> | null => {
    const load = readLoad(token, listUnit, baseToken?.role === 'topSetBase');
    return load && { load };
  };
  const readRpeField = (token: Token): Partial<WrittenGroup> | null => {
    const rpe = readRpe(token);
    return rpe === null ? null : { rpe };
  };
  const loadedGroups = applyValues(groups, loadTokens, readLoadField, usedTokens);
  return applyValues(loadedGroups, modifiers.filter(isEffort), readRpeField, usedTokens);
}

/** The only load of `4×5, 1×5+ @ 100 kg` applies to all of its sets, since they have the same reps. */
function shareSingleLoad(groups: WrittenGroup[]): WrittenGroup[] {
  const [loaded, ...otherLoaded] = groups.filter(({ load, rpe }) => load ?? rpe);
  const isShared =
    loaded?.load &&
    loaded.load.type !== 'topSet' &&
    otherLoaded.length === 0 &&
    groups.at(-1)?.isAmrap &&
    groups.every(({ target }) => target?.value === loaded.target?.value);
  return isShared ? groups.map((group) => ({ ...group, load: loaded.load })) : groups;
}

export function readPrescription(
  tokens: readonly Token[],
  name: NamedExercise = { exerciseName: '', exercise: undefined },
): Prescription {
  const scheme = parseScheme(tokens);
  const writtenTerms = scheme?.terms ?? [{ sets: [{ count: null, target: null }] }];
  const swappedTerm = swapUnitlessLoad(writtenTerms, name);
  const terms = assignModifiers(swappedTerm ? [swappedTerm] : writtenTerms, tokens);
  // A row of tick boxes repeats the set count.
  const usedTokens = tokens.filter(({ kind, value }) => kind === 'S' && value === scheme?.setCount);
  const groups = shareSingleLoad(terms.flatMap((term) => readTermGroups(term, name, usedTokens)));
  const restToken = tokens.find(({ role }) => role === 'rest');
  const restSec = restToken ? readRestSec(restToken) : null;
  if (restToken?.maxValue === null && restSec !== null) usedTokens.push(restToken);
  const hasInvalidLoad = terms
    .flatMap((term) => listLoadTokens(term, name))
    .some((token) => findLoadUnit(token.text) && token.value > 0 && !readLoad(token, null, false));
  return {
    groups,
    restSec,
    isAmbiguous: Boolean(scheme?.isAmbiguous) || swappedTerm !== undefined || hasInvalidLoad,
    usedTokens,
    setCountRange: terms.find(({ countToken }) => countToken?.maxValue)?.countToken,
  };
}
