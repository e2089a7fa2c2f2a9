/**
 * Spellings of the words in exercise names, keyed by canonical form. Variants are folded and
 * singularised like any other input, and the longest variant at a position applies.
 */
export type Vocabulary = Readonly<Record<string, readonly string[]>>;

/** Every equipment key is the lower-case form of an `Equipment` value. */
export const ENGLISH_VOCABULARY: Vocabulary = {
  barbell: ['bb', 'bar bell', 'olympic bar'],
  dumbbell: ['db', 'dbs', 'dumbell', 'dumb bell', 'dumbbel'],
  kettlebell: ['kb', 'kettle bell'],
  ezbar: ['ez', 'ez bar', 'e z bar', 'ez barbell', 'curl bar'],
  trapbar: ['trap bar', 'hex bar'],
  smithmachine: ['smith', 'smith machine'],
  machine: ['plate loaded', 'machine plates', 'hammer strength', 'mach'],
  cable: ['cable machine', 'pulley'],
  band: ['resistance band', 'banded'],
  bodyweight: ['bw', 'body weight'],
  landmine: ['land mine'],

  'overhead press': ['ohp'],
  'romanian deadlift': ['rdl'],
  'stiff leg deadlift': ['sldl'],
  'bulgarian split squat': ['bss'],
  deadlift: ['dl', 'dead lift'],
  squat: ['sq'],
  overhead: ['oh', 'over head'],
  incline: ['inc', 'incl', 'inclined'],
  decline: ['decl', 'declined'],
  extension: ['ext'],
  tricep: ['tri'],
  close: ['cg', 'narrow', 'closegrip'],
  wide: ['widegrip'],
  paused: ['pause'],
  competition: ['comp'],
  conventional: ['conv'],
  alternating: ['alt', 'alternate'],
  delt: ['deltoid'],
  leg: ['legged'],
  calf: ['calves'],
  '45': ['45 degree', '45 deg'],
  'single arm': ['one arm', '1 arm', 'sa'],
  'single leg': ['one leg', '1 leg', 'sl'],
  'leg curl': ['hamstring curl', 'ham curl'],
  curl: ['biceps curl', 'bi curl'],
  fly: ['flye', 'chest fly', 'chest flye', 'pec fly', 'pec flye'],
  'pec deck': ['pec dec', 'peck deck', 'pecdeck'],
  'hip thrust': ['hip thruster', 'hipthrust'],
  'bench press': ['benchpress'],
  'leg press': ['legpress'],
  'face pull': ['facepull'],
  'good morning': ['goodmorning'],
  'skull crusher': ['skullcrusher'],
  'bent over': ['bentover', 'bent'],
  'dead bug': ['deadbug'],
  'pull apart': ['pullapart'],
  'ski erg': ['skierg'],

  // Word order is ignored, so a pair whose order or adjacency carries the meaning becomes one token.
  pullup: ['pull up'],
  chinup: ['chin up'],
  pushup: ['push up', 'press up', 'pressup'],
  situp: ['sit up'],
  stepup: ['step up'],
  getup: ['get up'],
  muscleup: ['muscle up'],
  pulldown: ['pull down'],
  pushdown: ['push down', 'press down', 'pressdown'],
  pullover: ['pull over'],
  crossover: ['cross over'],
  kickback: ['kick back'],
  rollout: ['roll out'],
  woodchop: ['wood chop', 'woodchopper', 'wood chopper'],
  hyperextension: ['hyper extension'],
  tbar: ['t bar'],
  low: ['low to high'],
  high: ['high to low'],
};

/** Words that do not distinguish one exercise from another. */
export const STOP_WORDS: ReadonlySet<string> = new Set([
  ...['the', 'and', 'with', 'on', 'to', 'of', 'flat', 'grip', 'weighted'],
  ...['de', 'del', 'con', 'com', 'en', 'em', 'na', 'no', 'al', 'la', 'au', 'avec', 'mit', 'am'],
]);
