import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { KeyboardChatScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { olderMessagesRequested } from '../../store/chatSlice';
import { SPACING } from '../../theme/tokens';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';

import { groupMessages } from './groupMessages';
import { MessageRow } from './MessageRow';

const LOADING_LABEL = 'Loading earlier messages';

export function MessageList({ conversationId, messages, isLoadingOlder, onOpenMenu }) {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);
  const keyboardInsetRef = useRef(0);
  const [newestMessage] = messages;
  const queuedClientId = newestMessage.state === 'pending' ? newestMessage.clientId : null;

  // Shows a message that the user sends while scrolled up in the history.
  useEffect(() => {
    if (queuedClientId) {
      listRef.current.scrollToOffset({ offset: -keyboardInsetRef.current });
    }
  }, [queuedClientId]);

  function storeKeyboardInset({ top }) {
    keyboardInsetRef.current = top;
  }

  return (
    <FlatList
      ref={listRef}
      aria-label="Messages"
      inverted
      data={groupMessages(messages)}
      keyExtractor={({ message }) => `${message.isOwn}-${message.clientId}`}
      renderItem={({ item }) => <MessageRow {...item} onOpenMenu={onOpenMenu} />}
      renderScrollComponent={(props) => (
        <KeyboardChatScrollView
          {...props}
          inverted
          offset={insets.bottom}
          onContentInsetChange={storeKeyboardInset}
        />
      )}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onEndReached={() => dispatch(olderMessagesRequested({ conversationId }))}
      onEndReachedThreshold={0.5}
      ListFooterComponent={
        isLoadingOlder ? (
          <View style={styles.loading}>
            <Spinner label={LOADING_LABEL} />
            <Text aria-hidden variant="caption" color="textSecondary">
              {LOADING_LABEL}
            </Text>
          </View>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.gutter },
  loading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    padding: SPACING.gap,
  },
});
