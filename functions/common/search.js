export const FALLBACK_REASON = 'Matches your description based on their profile';

const QUOTATION_MARK = '[\'"`´‘’‚“”„«»]';
const QUOTATION_MARK_PATTERN = new RegExp(QUOTATION_MARK, 'g');
const ENCLOSED_TEXT_PATTERN = new RegExp(`^${QUOTATION_MARK}([^]*)${QUOTATION_MARK}$`);

/**
 * Finds `quote` in `text`, ignoring case, whitespace and the style of quotation marks. A match
 * does not start or end inside an ASCII word. Returns `{ startIndex, endIndex }` or null.
 */
export function findQuote(text, quote) {
  const bareQuote = quote.normalize('NFC').trim().replace(ENCLOSED_TEXT_PATTERN, '$1').trim();
  if (bareQuote === '') {
    return null;
  }
  const quotePattern = bareQuote
    .replace(/[.*+?^${}()|[\]\\]/g, '\\$&')
    .replace(QUOTATION_MARK_PATTERN, () => QUOTATION_MARK)
    .replace(/\s+/g, '\\s+');
  const startBoundary = /^\w/.test(bareQuote) ? '\\b' : '';
  const endBoundary = /\w$/.test(bareQuote) ? '\\b' : '';

  const match = new RegExp(startBoundary + quotePattern + endBoundary, 'iu').exec(text);
  return match && { startIndex: match.index, endIndex: match.index + match[0].length };
}
