const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty'.split(
    ' ',
  );
export const NUMBER_WORD_PATTERN = NUMBER_WORDS.join('|');
const REP_COUNT_WORDS = ['single', 'double', 'triple'];

/** Letters that text recognition returns in place of digits. */
const DIGIT_BY_LETTER: Record<string, string> = { O: '0', o: '0', I: '1', l: '1', S: '5', B: '8' };
/** A product such as `5xS` or `3xl0`. `S` after two digits is the unit of seconds. */
const MISREAD_PRODUCT =
  /(\d[\dOo]* ?|\b[Il][\dO] ?|\b[SIl])[xX×] ?([\dOoIlSB]{1,2}[\dOo]?)(-[\dOoIlSB]{1,2})?(?=[sS]?\b)/g;

const TICK_BOX = /[☐☑☒□▢◻⬜○◯❏❑]\uFE0F?|\[ ?\]/g;
/** A printed plan has a box to tick for each set. */
const TICK_BOX_ROW = new RegExp(String.raw`(?:(?:${TICK_BOX.source})\s*){2,}`, 'g');

const restoreDigits = (text: string): string =>
  text.replace(/[OoIlSB]/g, (letter) => DIGIT_BY_LETTER[letter] ?? letter);
export const convertNumberWord = (word: string): string =>
  String(NUMBER_WORDS.indexOf(word.toLowerCase()) + 1);

const NUMBER_WORD_BEFORE_UNIT = new RegExp(
  `\\b(?:${NUMBER_WORD_PATTERN})(?= (?:sets?|reps?|rounds?|x|by)\\b)`,
  'gi',
);
const NUMBER_WORD_AFTER_COUNT = new RegExp(
  `(sets? of |\\d (?:x|by) )(${NUMBER_WORD_PATTERN})\\b`,
  'gi',
);

/** Folds Unicode variants and removes emoji, bullets, and Markdown emphasis, images and link targets. */
export function cleanLine(line: string): string {
  return line
    .replace(/^\s*(?:[①-⑳]|\d\uFE0F?\u20E3)/, '')
    .replace(
      /!\[[^\]]*\]\([^)]*\)|\[([^\]]*)\]\([^) ]*[#/.][^) ]*\)|https?:\/\/[^\s)|]+|<\/?[a-z]+\d? ?\/?>|\[\^\d+\]/g,
      ' $1',
    )
    .replace(TICK_BOX_ROW, (boxes) => ` ${boxes.match(TICK_BOX)?.length} sets `)
    .normalize('NFKC')
    .replace(/[✕✖⨯╳]/g, '×')
    .replace(/[‐-―−〜]/g, '-')
    .replace(/\p{Cf}|\uFE0F/gu, '')
    .replace(/(?!°)[\p{So}\p{Cc}\p{Cs}\p{Co}\p{Sk}]|\*\*|__|\[[ xX]?\]|[|【】「」]/gu, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^[^\p{L}\p{N}([×@]+/u, '')
    .replace(/[-=*#_~ ]+$/, '');
}

/** Rewrites the spellings of a cleaned line's numbers and products as digits and `×`. */
export function normalizeNotation(text: string): string {
  return text
    .replace(NUMBER_WORD_BEFORE_UNIT, convertNumberWord)
    .replace(
      NUMBER_WORD_AFTER_COUNT,
      (_, prefix: string, word: string) => prefix + convertNumberWord(word),
    )
    .replace(
      /(?:(\d)(?= \w+s\b)|\ba (?:heavy|top)) (single|double|triple)s?\b/gi,
      (_, digit: string | undefined, word: string) =>
        `${digit ?? 1}×${REP_COUNT_WORDS.indexOf(word.toLowerCase()) + 1}`,
    )
    .replace(/(?<!\d )\b(?:top|heavy) set(?: of (?=\d)|:? (?=\d\d?(?:-\d+)?(?:,|$)))/gi, '1×')
    .replace(/\bup to (?:an? )?(\d+) ?rm\b/gi, 'up to 1×$1')
    .replace(/(\d)s ?[x×]? ?(\d+)r\b/gi, '$1×$2')
    .replace(MISREAD_PRODUCT, restoreDigits)
    .replace(
      /(^| |[a-wyz])0(?=[a-z])(?!x|kg|lb)/gi,
      (_, prefix: string) => prefix + (prefix.trim() ? 'o' : 'O'),
    )
    .replace(/([a-z][a-wyz])(?:1(?=[a-wyz])|I(?![A-Z]))/g, '$1l')
    .replace(
      /([\d%#+)]|\d ?(?:kg|lbs?|s|sets?|reps?)|\bBWT?) ?(?:[xх*]|by) ?(?=[\d(]|(?:f|amrap|amap|max|fail(?:ure)?|to failure)\b)/gi,
      '$1×',
    )
    .replace(/(^|[ (])[xх] ?(?=\d)/gi, '$1×')
    .replace(/(\d) ?x\b/gi, '$1×')
    .replace(/(?<!tempo:? ?|[\d-])\d{1,3}(?:-\d+){2,}(?![\d-]| tempo)/gi, (repList) =>
      repList.replaceAll('-', '/'),
    );
}
