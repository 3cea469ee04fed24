// Whitespace, zero-width characters, direction marks and blank fillers.
const INVISIBLE_TEXT_PATTERN = /^[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164]*$/;
const SURROGATE_PATTERN = /([\uD800-\uDBFF][\uDC00-\uDFFF])|[\uD800-\uDFFF]/g;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

/** Returns the stored form of `text`: NFC, LF line breaks, trimmed, and '' if nothing is visible. */
export function normalizeText(text) {
  const wellFormedText = removeLoneSurrogates(text);
  if (INVISIBLE_TEXT_PATTERN.test(wellFormedText)) {
    return '';
  }
  return wellFormedText.normalize('NFC').replace(/\r\n?/g, '\n').trim();
}

// Text copied from an app that cut an emoji in half has one. Firestore rejects it as invalid UTF-8.
function removeLoneSurrogates(text) {
  return text.replace(SURROGATE_PATTERN, (match, surrogatePair) => surrogatePair ?? '');
}

/** Returns the stored form of a single-line field: each run of whitespace becomes one space. */
export function normalizeLine(text) {
  return normalizeText(text).replace(/\s+/g, ' ');
}

/** Counts UTF-16 code units, as size() does in the Firestore rules. */
export function getTextLength(text) {
  return normalizeText(text).length;
}

/** Cuts `text` to `maxLength`, ellipsis included, at a space if its second half has one. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) {
    return text;
  }
  const lastSpaceIndex = text.lastIndexOf(' ', maxLength - 1);
  const endIndex = lastSpaceIndex > maxLength / 2 ? lastSpaceIndex : maxLength - 1;
  return `${text.slice(0, endIndex).replace(TRAILING_HIGH_SURROGATE_PATTERN, '').trimEnd()}…`;
}

/** Converts full-width forms to ASCII and removes the invisible characters that pasting adds. */
export function normalizeIdentifier(text) {
  return text
    .normalize('NFKC')
    .replace(/[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g, '')
    .trim();
}
