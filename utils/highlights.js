import { findQuote } from '../functions/common/search';

/** Splits `text` into `{ text, isHighlighted }` parts. Quotes may overlap. */
export function splitHighlights(text, quotes) {
  const ranges = quotes
    .map((quote) => findQuote(text, quote))
    .filter(Boolean)
    .sort((first, second) => first.startIndex - second.startIndex);

  const parts = [];
  let index = 0;
  function appendPart(endIndex, isHighlighted) {
    if (endIndex > index) {
      parts.push({ text: text.slice(index, endIndex), isHighlighted });
      index = endIndex;
    }
  }
  for (const { startIndex, endIndex } of ranges) {
    appendPart(startIndex, false);
    appendPart(endIndex, true);
  }
  appendPart(text.length, false);
  return parts;
}
