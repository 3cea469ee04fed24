import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { selectRooms } from '../../store/roomsSlice';
import { scopeChanged, selectScopeRoomId } from '../../store/searchSlice';
import { SPACING } from '../../theme/tokens';
import { Chip } from '../common/Chip';

import { GLOBAL_SCOPE_NAME } from './useScopeName';

const SELECTED_CHIP_INSET = 60;

export function ScopeChips() {
  const dispatch = useDispatch();
  const rooms = useSelector(selectRooms);
  const scopeRoomId = useSelector(selectScopeRoomId);
  const scrollRef = useRef(null);
  if (!rooms?.length) {
    return null;
  }

  // "Search this room" can select a chip that is out of view. Selection changes its layout.
  const scrollToChip = ({ nativeEvent }) =>
    scrollRef.current.scrollTo({ x: nativeEvent.layout.x - SELECTED_CHIP_INSET });

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Where to search"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}>
      {[{ roomId: null, name: GLOBAL_SCOPE_NAME }, ...rooms].map(({ roomId, name }) => {
        const isSelected = roomId === scopeRoomId;
        return (
          <View key={roomId} onLayout={(event) => isSelected && scrollToChip(event)}>
            <Chip
              label={name}
              isSelected={isSelected}
              onPress={() => dispatch(scopeChanged(roomId))}
            />
          </View>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.gutter, marginVertical: -2 },
  chips: { gap: 8, paddingHorizontal: SPACING.gutter },
});
