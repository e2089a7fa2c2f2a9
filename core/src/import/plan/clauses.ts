import { mentionsExercise } from '../exerciseInference';
import { matchExercise } from '../exerciseMatching';
import {
  hasOnlySetDescriptors,
  isAdvice,
  isPlausibleName,
  resolveFirstAlternative,
  resolveName,
  type ExerciseName,
} from './names';
import { extractNotes } from './notes';
import { readPrescription, type Prescription } from './prescription';
import { parseScheme, type Scheme } from './scheme';
import { tokenizeLine, type Token } from './tokenizer';

const SUPERSET_OPERATOR = /\+|\b(?:ss|s\/s|super ?set(?:ted)?)\b(?: with\b| w\/)?/i;
const TRAILING_SUPERSET_OPERATOR = new RegExp(`(?:${SUPERSET_OPERATOR.source}) ?$`, 'i');
/** Captures the separator. One inside brackets belongs to the name. */
const NAME_SEPARATOR = new RegExp(
  String.raw`(${SUPERSET_OPERATOR.source}|[,;&•·→>]|^ ?[./]|\/ ?$|\b(?:and|then|followed by)\b)(?![^(]*\))`,
  'i',
);

/** The words that can stand between a scheme and its load. */
const LOAD_PREPOSITION = /^\W*(?:with|w|using|con|com|mit|avec)\W*$/i;
const MAX_REMARK_WORD_COUNT = 3;
const PRICE = /[£$€]|\d[.,]\d\d(?: [A-Z])?$/;

interface ListedName extends ExerciseName {
  /** It forms a superset with the name before it. */
  isSuperset: boolean;
}

interface QuantifiedName extends ListedName {
  scheme: Scheme | null;
  quantities: Token[];
}

/** One exercise of a line. */
export interface Clause extends QuantifiedName {
  prescription: Prescription;
  note: string;
  /** Present when the line gives its sets week by week. */
  weeks?: { name: string; prescription: Prescription }[];
}

/** A run of words, and the run of quantities after it. */
interface Phrase {
  text: string;
  quantities: Token[];
}

const isQuantity = ({ kind }: Token): boolean => !'w,/+'.includes(kind);
const isRestOrEffort = ({ role }: Token): boolean => role === 'rest' || role === 'effort';
const hasSetCount = (tokens: readonly Token[]): boolean => Boolean(parseScheme(tokens)?.setCount);

/** Text that only describes sets joins the quantities around it: `1×5, then back-off 3×8`. */
function splitPhrases(text: string): Phrase[] {
  const phrases: Phrase[] = [];
  let textStartIndex = 0;
  let skippedTokens: Token[] = [];
  for (const token of tokenizeLine(text)) {
    if (!isQuantity(token)) {
      skippedTokens.push(token);
      continue;
    }
    const precedingText = text.slice(textStartIndex, token.startIndex);
    const lastPhrase = phrases.at(-1);
    if (lastPhrase && hasOnlySetDescriptors(precedingText)) {
      lastPhrase.quantities.push(...skippedTokens, token);
    } else {
      phrases.push({ text: precedingText, quantities: [token] });
    }
    textStartIndex = token.endIndex;
    skippedTokens = [];
  }
  return [...phrases, { text: text.slice(textStartIndex), quantities: [] }];
}

/** In `Smith 45 row 3×8`, a number that words separate from the scheme is part of the name. */
function joinNumberedName(phrases: Phrase[], lineText: string): Phrase[] {
  const [first, second, ...laterPhrases] = phrases;
  if (!first || !second || hasOnlySetDescriptors(first.text)) return phrases;
  if (hasSetCount(first.quantities) || !hasSetCount(second.quantities)) return phrases;
  const isSecondExercise = resolveName(second.text).exercise && resolveName(first.text).exercise;
  if (
    isSecondExercise ||
    second.text.trim().search(NAME_SEPARATOR) === 0 ||
    /\bor\b/i.test(second.text)
  ) {
    return phrases;
  }
  return [
    { ...second, text: lineText.slice(0, second.quantities[0]?.startIndex) },
    ...laterPhrases,
  ];
}

/** Replaces a remark with spaces, apart from the rest, effort or load that it states. */
function maskRemark(remark: string): string {
  const tokens = tokenizeLine(remark);
  if (!tokens.some(isQuantity)) return remark;
  const words = tokens.filter(({ kind }) => kind === 'w').map(({ text }) => text);
  const hasOnlyModifiers =
    hasOnlySetDescriptors(words.join(' ').replace(/^on (?:the )?/, '')) &&
    tokens.every(({ kind, value }) => 'wAL,/'.includes(kind) || (kind === 'F' && !value));
  return tokens
    .filter((token) => isRestOrEffort(token) || (hasOnlyModifiers && isQuantity(token)))
    .reduce((masked, { startIndex, text }) => masked.padEnd(startIndex) + text, '')
    .padEnd(remark.length);
}

/** Numbers in brackets are a remark when the scheme stands outside them: `3×8 (2 s pause)`. Indexes stay valid. */
function maskNumericRemarks(text: string): string {
  const textWithoutRemarks = text.replace(/[([][^()[\]]*[)\]]/g, maskRemark);
  if (textWithoutRemarks === text) return text;
  const scheme = parseScheme(tokenizeLine(textWithoutRemarks));
  return scheme?.setCount && scheme.target ? textWithoutRemarks : text;
}

/** In `3×8 bench, 3×10 row` each name follows its quantities. */
function pairNamesWithQuantities(phrases: Phrase[]): Phrase[] {
  const [firstPhrase, ...laterPhrases] = phrases;
  if (!firstPhrase || !hasOnlySetDescriptors(firstPhrase.text)) return phrases;
  const schemeCount = laterPhrases.filter(({ quantities }) => hasSetCount(quantities)).length;
  const nameCount = laterPhrases.filter(({ text }) => !hasOnlySetDescriptors(text)).length;
  if (schemeCount === 0 && nameCount === 1) {
    // The name can stand inside its scheme: `3 sets bench 8 reps`.
    return [
      {
        text: phrases.map(({ text }) => text).join(''),
        quantities: phrases.flatMap(({ quantities }) => quantities),
      },
    ];
  }
  // A leading number can also be a load, a list index or a programme's name, as in `5/3/1 Squat 3×5`.
  const isSchemeFirst =
    schemeCount === 0 || (hasSetCount(firstPhrase.quantities) && nameCount > schemeCount);
  return isSchemeFirst
    ? laterPhrases.map(({ text }, index) => ({
        text,
        quantities: phrases[index]?.quantities ?? [],
      }))
    : laterPhrases;
}

/** Splits `Curl + Pushdown` and `Squat, Bench, Row`, but not `Clean and jerk` or `Squat, Hatfield`. */
function splitNames(text: string, isFirstPhrase: boolean): ListedName[] {
  const isNamedSuperset = /super ?set\W*$/i.test(text);
  const parts = (isNamedSuperset ? text.replaceAll('/', '+') : text).split(NAME_SEPARATOR);
  const names = parts.flatMap((part, index) =>
    index % 2 === 1 || hasOnlySetDescriptors(part)
      ? []
      : [
          {
            ...resolveFirstAlternative(part),
            isSuperset: SUPERSET_OPERATOR.test(parts[index - 1] ?? ''),
          },
        ],
  );
  const [firstName, ...laterNames] = names;
  if (!firstName || laterNames.length === 0 || laterNames.some(({ isSuperset }) => isSuperset)) {
    return names;
  }
  if (/, or /i.test(text) && firstName.exercise) return [firstName];
  const wholeName = { ...firstName, ...resolveName(text) };
  const isCompoundName = !firstName.exercise && /^[^,;]* (?:&|and) \w+\W*$/i.test(text);
  const isList = wholeName.exercise
    ? names.every(({ exercise }) => exercise) &&
      names.some(({ exercise }) => exercise === wholeName.exercise)
    : !isFirstPhrase || (!isCompoundName && laterNames.some(({ exercise }) => exercise));
  return isList ? names : [wholeName];
}

/** `Row 2000 m` is not the barbell row. */
function resolveCardioName(name: ListedName, scheme: Scheme | null): ListedName {
  const isRowing =
    scheme?.target?.role === 'distance' && /^rows?$/i.test(name.identifyingText.trim());
  return isRowing ? { ...name, exercise: matchExercise('rowing machine') } : name;
}

function parsePhrase({ text, quantities }: Phrase, isFirstPhrase: boolean): QuantifiedName[] {
  const scheme = parseScheme(quantities);
  if (!isFirstPhrase && /^\W*or\b|^ ?[([]/i.test(text)) return [];
  // After a scheme, the words up to the next separator are a remark on it: `3×8 slow, Row 3×10`.
  const separatorIndex = text.search(NAME_SEPARATOR);
  const hasRemark =
    !isFirstPhrase && separatorIndex > 0 && !hasOnlySetDescriptors(text.slice(separatorIndex));
  if (!isFirstPhrase && !scheme && separatorIndex < 0) return [];
  const names = splitNames(hasRemark ? text.slice(separatorIndex) : text, isFirstPhrase);

  const hasFullScheme = Boolean(scheme?.setCount) && (isFirstPhrase || scheme?.target !== null);
  const hasRepCount =
    isFirstPhrase && (scheme?.target?.kind === 'R' || quantities[0]?.kind === 'x');
  const isTimedRow = isFirstPhrase && scheme?.target?.kind === 'T' && mentionsExercise(text);
  const isNameList = names.filter(({ exercise }) => exercise).length > 1;
  return names
    .filter(
      ({ exercise, exerciseName }) =>
        exercise !== undefined ||
        ((hasFullScheme || hasRepCount || isTimedRow || isNameList) &&
          isPlausibleName(exerciseName)),
    )
    .map((name) => ({ ...resolveCardioName(name, scheme), scheme, quantities }));
}

function listQuantifiedNames(lineText: string): QuantifiedName[] {
  const phrases = pairNamesWithQuantities(joinNumberedName(splitPhrases(lineText), lineText));
  const names: QuantifiedName[] = [];
  for (const [index, phrase] of phrases.entries()) {
    const [firstName, ...otherNames] = parsePhrase(phrase, index === 0);
    if (!firstName && index === 0) return [];
    if (!firstName) {
      // As in `3×8 slow, rest 90 s`. The names of one phrase share the array.
      const hasLoad = LOAD_PREPOSITION.test(phrase.text);
      const modifiers = phrase.quantities.filter(
        (token) => isRestOrEffort(token) || token.role === 'at' || (hasLoad && token.kind === 'L'),
      );
      if (!hasSetCount(phrase.quantities)) names.at(-1)?.quantities.push(...modifiers);
      continue;
    }
    const followsOperator = TRAILING_SUPERSET_OPERATOR.test(phrases[index - 1]?.text ?? '');
    names.push(
      { ...firstName, isSuperset: firstName.isSuperset || followsOperator },
      ...otherNames,
    );
  }
  return names;
}

/** Whether a clause is prose around a number: it names no exercise, and words follow a doubtful scheme. */
function isSentence({ exercise, exerciseName, scheme, note }: Clause): boolean {
  const hasClearScheme = scheme?.setCount && scheme.target && !scheme.isAmbiguous;
  return (
    !exercise &&
    !hasClearScheme &&
    note.split(' ').length > MAX_REMARK_WORD_COUNT &&
    !mentionsExercise(exerciseName)
  );
}

/** Returns the exercises of a line in the notation of `normalizeNotation`, or none for other text. */
export function parseClauses(text: string): Clause[] {
  const names = listQuantifiedNames(maskNumericRemarks(text));
  if (names.length === 0) return [];
  const hasSets = names.some(
    ({ scheme }) => scheme?.setCount || /[RTF]/.test(scheme?.target?.kind ?? ''),
  );
  if (!hasSets && isAdvice(text)) return [];
  if (PRICE.test(text) && !names.some(({ exercise }) => exercise)) return [];
  const clauses = names.map((name) => ({
    ...name,
    prescription: readPrescription(name.quantities, name),
  }));
  const notes = extractNotes(text, clauses);
  const notedClauses = clauses.map((clause, index) => ({ ...clause, note: notes[index] ?? '' }));
  return notedClauses.every(isSentence) ? [] : notedClauses;
}

/** Returns a clause for a line that is only a name outside the catalogue, such as `Jefferson curl`. */
export function parseCustomName(text: string): Clause | undefined {
  if (/\d/.test(text) || !isPlausibleName(text) || isAdvice(text) || !mentionsExercise(text))
    return undefined;
  const name = { ...resolveFirstAlternative(text), prescription: readPrescription([]) };
  const [note = ''] = extractNotes(text, [name]);
  return { ...name, isSuperset: false, scheme: null, quantities: [], note };
}

/** Whether `text` has sets, reps, a load or a rest time but no name, and so continues the line before it. */
export function isSchemeOnly(text: string): boolean {
  const phrases = splitPhrases(maskNumericRemarks(text));
  const [firstPhrase] = phrases;
  if (!firstPhrase?.quantities.length || !hasOnlySetDescriptors(firstPhrase.text)) return false;
  // A remark may follow the scheme after punctuation: `3×8, slow on the way down`.
  return phrases.every(
    ({ text: words }) =>
      hasOnlySetDescriptors(words) ||
      (/^ ?[,;(.]|^ hold$/i.test(words) && !resolveName(words).exercise),
  );
}
