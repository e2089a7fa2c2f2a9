import type { ColumnRole } from '../../models/importOptions';
import type { Unit } from '../../models/primitives';

/** Header spellings as `normalizeLabel` returns them. Of two columns with one role, the earlier spelling wins. */
const ALIASES_BY_ROLE: Record<ColumnRole, string> = {
  startedAt:
    'date, workout date, session date, log date, training date, start date, workout date time, date time, workout start, started at, start, datum, fecha, data, dato, tarih, дата, 日期, 日付, 날짜, timestamp, created at, logged at, performed at, 时刻',
  startTime: 'start time, time of day, time started, uhrzeit, hora, heure, ora',
  endedAt: 'end time, workout end, ended at, finish time, end',
  timeZone: 'time zone',
  workoutKey: 'workout id, session id, workout number, session number',
  workoutName:
    'workout name, workout title, session name, routine name, day name, title, nom de l entrainement, workout, session, routine, workout type, session type, day type, split, training, entrenamiento, rutina, treino, seance, allenamento, тренировка, name, workout day, day, dia, tag, jour',
  workoutDuration:
    'workout duration, session duration, workout time, duration, dauer, duree, duracion, duracao, durata',
  workoutNote:
    'workout notes, workout comments, session notes, session comments, workout description, description, journal notes, workout notizen, notes d entrainement',
  bodyweight:
    'body weight, bw, korpergewicht, peso corporal, peso corporeo, poids de corps, poids du corps, вес тела, 体重',
  blockNumber: 'exercise order',
  exerciseName:
    'exercise name, exercise title, exercises, excercise, lift name, lift, movement name, movement, name der ubung, ubung, uebung, nom de l exercice, exercice, nombre del ejercicio, ejercicio, exercicio, esercizio, oefening, ovning, øvelse, cwiczenie, egzersiz, hareket, упражнение, 动作, 種目, 운동, exercise type, activity',
  catalogId: 'catalogue id',
  equipment: 'equipment, implement, gerat, equipo, equipamento, materiel, variation, variant',
  trackingType: 'tracking',
  muscleGroup:
    'muscle group, muscle, body part, category, categories, muskelgruppe, grupo muscular',
  supersetGroup: 'superset, superset id',
  note: 'notes, exercise notes, set notes, comments, set comments, remarks, notizen, notiz, kommentar, notas, comentarios, observaciones, observacoes, commentaires, заметки, 备注, メモ',
  setOrder:
    'set order, set index, set number, set num, set no, set nr, nr serii, reihenfolge festlegen, ordre de la serie',
  setCount:
    'sets, set count, number of sets, num sets, no of sets, sets completed, satze, satz, series, serier, подходы, подход, 组数, セット数, セット, 세트',
  setType: 'set type, type',
  isWarmup: 'is warmup, is warmup set, warmup',
  weight:
    'completed weight value, actual weight, weight, weight value, weight used, weight lifted, load, wt, added weight, gewicht, poids, charge, peso, carga, carico, vikt, vekt, vægt, ciezar, agırlık, вес, 重量, 每组重量, 무게',
  weightUnit: 'completed weight unit, weight unit, unit, einheit, unidad, unidade, unite',
  reps: 'completed reps, actual reps, reps completed, reps done, reps, repetitions, rep count, reps per set, number of reps, sets x reps, sets reps, weight x reps, weight reps, reps x weight, reps weight, sets x reps x weight, sets reps weight, weight x reps x sets, wiederh, wiederholungen, wdh, repeticiones, repeticoes, ripetizioni, herhalingen, repetitioner, powtorzenia, tekrar, повторения, повторы, 次数, 每组次数, 回数, 횟수',
  rpe: 'completed rpe, actual rpe, rpe',
  rir: 'rir, reps in reserve',
  distance: 'distance, entfernung, distanz, distancia, distanza',
  distanceUnit: 'distance unit',
  setDuration:
    'set duration, completed set time, completed set timer, sets x time, sets time, hold time, hold, sekunden, secondes, segundos, time, zeit, tiempo, temps',
  done: 'done, completed, is completed, status',
  completedAt: 'completed at, completed reps time, set timestamp',
};

/** Each unit, its spellings, and the role of a column whose label is only that unit. */
const UNITS: readonly (readonly [string, RegExp, ColumnRole])[] = [
  ['kg', /^(?:kgs?|kilos?|кг)$/, 'weight'],
  ['lb', /^(?:lbs?|pounds?)$/, 'weight'],
  ['km', /^km$/, 'distance'],
  ['mi', /^(?:mi|miles)$/, 'distance'],
  ['m', /^(?:m|meters|metres)$/, 'distance'],
  ['yd', /^(?:yds?|yards)$/, 'distance'],
  ['s', /^(?:s|secs?|seconds|sek)$/, 'setDuration'],
  ['min', /^(?:mins?|minutes|minuten|minutos)$/, 'workoutDuration'],
  ['h', /^(?:hrs?|hours)$/, 'workoutDuration'],
];
const MAX_LABEL_LENGTH = 80;

export interface LabelMatch {
  role: ColumnRole;
  /** The label without its number and unit. */
  key: string;
  /** The index of the spelling among those of the role. */
  rank: number;
  /** As in `Weight (kg)`. */
  unit: string | undefined;
  /** As in `Set 2 (Reps)` and `Exercise 2`. */
  isNumbered: boolean;
}

/** Returns lower-case words without diacritics, separated by single spaces. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim();
}

/** Equal for the spellings of a label that differ only in spacing, case or a plural s. */
export function getLabelKey(label: string): string {
  return normalizeLabel(label).replaceAll(' ', '').replace(/s$/, '');
}

const MATCHES_BY_KEY = new Map(
  Object.entries(ALIASES_BY_ROLE).flatMap(([role, aliases]) =>
    aliases
      .split(', ')
      .map((alias, rank) => [getLabelKey(alias), { role: role as ColumnRole, rank }] as const),
  ),
);

function matchWords(label: string): LabelMatch | undefined {
  const words = normalizeLabel(
    label.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/\d+/g, ' $& '),
  ).split(' ');
  const isNumbered = words.some((word) => /^\d\d?$/.test(word));
  const unitWord = words.findLast((word) => UNITS.some(([, pattern]) => pattern.test(word)));
  const [unit, , unitRole] = UNITS.find(([, pattern]) => pattern.test(unitWord ?? '')) ?? [];
  const nameWords = words.filter(
    (word) => word !== unitWord && word !== 'in' && !/^\d\d?$/.test(word),
  );
  // `Set 2` holds a set, and `Set 2 weight` one of its values.
  const isSetColumn = isNumbered && /^(?:set|satz|serie)$/.test(nameWords[0] ?? '');
  const key = getLabelKey(nameWords.slice(isSetColumn ? 1 : 0).join(' '));
  if (isNumbered && (isSetColumn ? !key && !unit : !key && unitWord === 's')) {
    return { role: 'reps', key, rank: 0, unit: undefined, isNumbered };
  }
  const match = key ? MATCHES_BY_KEY.get(key) : unitRole && { role: unitRole, rank: 2 };
  return match && { ...match, key, unit, isNumbered };
}

export function matchLabel(label: string): LabelMatch | undefined {
  if (label.length > MAX_LABEL_LENGTH) return undefined;
  const text = label.normalize('NFKC').replace(/#(?!\s*\d)/, ' number ');
  // A percentage is never a weight.
  if (text.includes('%')) return undefined;
  const match = matchWords(text);
  if (match || !text.includes('(')) return match;
  const bareMatch = matchWords(text.replace(/\(.*/, ''));
  return bareMatch && { ...bareMatch, unit: findWeightUnit(text) };
}

/** Returns the weight unit that any word of `text` names. */
export function findWeightUnit(text: string): Unit | undefined {
  const word = /(?<![a-z])(?:kg|kilo(?:gram)?|lb|pound)s?(?![a-z])/i.exec(text)?.[0];
  if (!word) return undefined;
  return /^k/i.test(word) ? 'kg' : 'lb';
}
