import { getTextLength } from '../../functions/common/text';
import { formatNumber } from '../../utils/format';

import { Text } from './Text';

export function Counter({ text, maxLength }) {
  const length = getTextLength(text);
  return (
    <Text
      variant="caption"
      color={length > maxLength ? 'danger' : 'textSecondary'}
      aria-label={`${length} of ${maxLength} characters`}>
      {`${formatNumber(length)}/${formatNumber(maxLength)}`}
    </Text>
  );
}
