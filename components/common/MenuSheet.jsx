import { View } from 'react-native';

import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

// iOS ignores a request to present a modal or a picker while another modal is being dismissed.
const DISMISSAL_DELAY_MS = 150;

/** `items` is a list of ListRow props. A falsy item is omitted. */
export function MenuSheet({ title, items, onClose }) {
  function selectItem({ onPress }) {
    onClose();
    setTimeout(onPress, DISMISSAL_DELAY_MS);
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.filter(Boolean).map((item) => (
          <ListRow key={item.label} {...item} onPress={() => selectItem(item)} />
        ))}
      </View>
    </Sheet>
  );
}
