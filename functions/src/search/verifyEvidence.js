import { listAnswers } from '../../common/profile.js';
import { findQuote } from '../../common/search.js';
import { normalizeLine, truncateText } from '../../common/text.js';

export const MAX_EVIDENCE_COUNT = 3;
const MAX_LABEL_LENGTH = 28;

/** Keeps the items whose quote is in the profile's text, with the profile's own spelling. */
export function verifyEvidence(evidence, profile) {
  return evidence
    .map(({ label, quote }) => ({
      label: truncateText(normalizeLine(label), MAX_LABEL_LENGTH),
      quote: findProfileSpelling(profile, quote),
    }))
    .filter(({ label, quote }) => label !== '' && /[\p{L}\p{N}]/u.test(quote))
    .filter(({ label }, index, items) => items.findIndex((item) => item.label === label) === index)
    .slice(0, MAX_EVIDENCE_COUNT);
}

/** Returns '' if no single field contains `quote`. */
function findProfileSpelling(profile, quote) {
  for (const { answer } of listAnswers(profile)) {
    const range = findQuote(answer, quote);
    if (range) {
      return answer.slice(range.startIndex, range.endIndex);
    }
  }
  return '';
}
