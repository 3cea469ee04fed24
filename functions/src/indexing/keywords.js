const MAX_KEYWORD_LENGTH = 64;

// An optimization that saves queries. Retrieval ignores a frequent word of any language anyway.
const STOP_WORDS = new Set(
  `a about all also am an and any anybody anyone are as at be been but by can could d did do does
  for from had has have he her him his how i if in into is it its ll looking m me my need no not of
  on or our people person re s she so some somebody someone t than that the their them they this to
  us ve want was we were what when where which who whose will with would you your`.split(/\s+/),
);

// Letters that Unicode decomposition does not reduce to a base letter and an accent.
const FOLDED_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_LETTER_PATTERN = new RegExp(`[${Object.keys(FOLDED_LETTERS).join('')}]`, 'g');

const TOKEN_PATTERN = /[a-z]+\+\+|\b[a-z]#|(?:(?![a-z]\+\+)[\p{L}\p{M}\p{N}])+/gu;
const UNSPACED_SCRIPT_PATTERN =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** Returns the distinct words of `text`, with case and accents folded and stop words removed. */
export function extractKeywords(text) {
  const words = (foldText(text).match(TOKEN_PATTERN) ?? []).flatMap(splitUnspacedToken);
  return [...new Set(words)].filter(
    (word) => word.length <= MAX_KEYWORD_LENGTH && !STOP_WORDS.has(word),
  );
}

function foldText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F\u064B-\u0652\p{Cf}\p{Variation_Selector}]/gu, '')
    .replace(FOLDED_LETTER_PATTERN, (letter) => FOLDED_LETTERS[letter])
    .normalize('NFC');
}

function splitUnspacedToken(token) {
  if (!UNSPACED_SCRIPT_PATTERN.test(token)) {
    return [token];
  }
  return Array.from(wordSegmenter.segment(token), ({ segment }) => segment);
}
