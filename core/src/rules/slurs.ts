import {
  DataSet,
  englishDataset,
  englishRecommendedTransformers,
  parseRawPattern,
  RegExpMatcher,
} from 'obscenity';

/**
 * The slurs among obscenity's phrases, each with the endings that inflect it. Its other phrases are
 * swearing, and "abo", "negro" and "spastic" are also ordinary words.
 */
const ENDING_BY_SLUR: Record<string, RegExp> = {
  abeed: /^s?$/,
  africoon: /^s?$/,
  arabush: /^(im|es)?$/,
  boonga: /^s?$/,
  chingchong: /^s?$/,
  chink: /^(s|y|ies?)?$/,
  dyke: /^s?$/,
  fag: /^(s|y|[oi]t+(s|ry)?)?$/,
  kike: /^s?$/,
  nigger: /^h?[sz]*$/,
  retard: /^(s|ed)?$/,
  tranny: /^s?$/,
};

/** Common slurs that obscenity lacks. Each also matches its plural. */
const ADDED_SLURS = [
  'gook',
  'paki',
  'raghead',
  'shemale',
  'spic',
  'towelhead',
  'tranie',
  'wetback',
];
const PLURAL_ENDING = /^s?$/;

/** No ordinary word starts with these, so they also count in a compound. */
const UNAMBIGUOUS_PREFIX = /^(nigger|faggot)/i;

/** With an initial capital these are people and places: Kike García, Greg Dyke, Offa's Dyke. */
const PROPER_NAMES = ['Abeed', 'Dyke', 'Dykes', 'Kike'];

const ORDINARY_PHRASES = [
  'chink in',
  'chinks in',
  'chink of',
  'chinks of',
  'en retard',
  'de retard',
  'du retard',
  'le retard',
  'fag break',
  'fag end',
  'fag packet',
  'for a fag',
  'having a fag',
  'off the fags',
  'faggots and peas',
  'along the dyke',
  'spic and span',
];

const WORD_CHARACTERS = /^[\p{L}\p{M}\p{N}]*/u;
const DIGIT_LETTERS: Record<string, string> = { 0: 'o', 1: 'i', 3: 'e', 5: 's', 7: 't' };

const slurs = new DataSet<{ originalWord: string }>()
  .addAll(englishDataset)
  .removePhrasesIf(({ metadata }) => !metadata || !(metadata.originalWord in ENDING_BY_SLUR));
for (const originalWord of ADDED_SLURS) {
  slurs.addPhrase((phrase) =>
    phrase.setMetadata({ originalWord }).addPattern(parseRawPattern(originalWord)),
  );
}
const { blacklistedTerms, whitelistedTerms = [] } = slurs.build();
const matcher = new RegExpMatcher({
  ...englishRecommendedTransformers,
  blacklistedTerms,
  whitelistedTerms: [...whitelistedTerms, ...ORDINARY_PHRASES],
});

/** Returns the rest of the word after `stem`, without a final number or repeats of its last letter. */
function readEnding(stem: string, followingText: string): string {
  const lastLetter = stem.slice(-1).toLowerCase();
  const letters = Array.from(
    (WORD_CHARACTERS.exec(followingText)?.[0] ?? '').replace(/\d+$/, '').toLowerCase(),
    (character) => DIGIT_LETTERS[character] ?? character,
  );
  while (letters[0] === lastLetter) letters.shift();
  return letters.join('');
}

function hasSlurWord(visibleText: string): boolean {
  return matcher.getAllMatches(visibleText).some((match) => {
    const stem = visibleText.slice(match.startIndex, match.endIndex + 1);
    const ending = readEnding(stem, visibleText.slice(match.endIndex + 1));
    const slur = slurs.getPayloadWithPhraseMetadata(match).phraseMetadata?.originalWord;
    const isWordStart = !/\p{L}/u.test(visibleText.charAt(match.startIndex - 1));
    // A postcode or crew code such as N16 is not a disguised word.
    const isCode = stem.length <= 3 && /\d$/.test(stem) && ending.length <= 1;
    if (!slur || !isWordStart || isCode || PROPER_NAMES.includes(stem + ending)) return false;
    return (
      (ENDING_BY_SLUR[slur] ?? PLURAL_ENDING).test(ending) ||
      UNAMBIGUOUS_PREFIX.test(visibleText.slice(match.startIndex))
    );
  });
}

/** Whether a word of `text` is a slur, also with look-alike characters or in a CamelCase name. */
export function containsSlur(text: string): boolean {
  const visibleText = text.normalize('NFKC').replace(/[\p{Cf}\p{Mn}]/gu, '');
  const splitText = visibleText.replace(/([a-z]{2})(?=[A-Z][a-z]{2})/g, '$1 ');
  return [...new Set([visibleText, splitText])].some(hasSlurWord);
}
