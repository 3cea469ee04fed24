import { getTextLength } from '../functions/common/text';

import { formatCount, formatNumber } from './format';

/** Returns null if `text` is within `maxLength`. */
export function describeExcessLength(text, maxLength) {
  const excessLength = getTextLength(text) - maxLength;
  if (excessLength <= 0) {
    return null;
  }
  return `${formatCount(excessLength, 'character')} over the limit of ${formatNumber(maxLength)}.`;
}
