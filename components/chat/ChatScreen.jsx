import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useLoadFailure } from '../../hooks/useLoadFailure';
import { selectChatMessages } from '../../store/chatSelectors';
import { selectBlockedUserIds } from '../../store/moderationSlice';
import { SPACING } from '../../theme/tokens';
import { Notice } from '../common/Notice';
import { Screen, ScreenFooter } from '../common/Screen';
import { StaleDataNotice } from '../common/StaleDataNotice';

import { ChatHeader } from './ChatHeader';
import { ChatPlaceholder } from './ChatPlaceholder';
import { ChatSheet } from './ChatSheet';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useChat } from './useChat';

/** `route.params` is `{ conversationId, person, reason }`. A notification gives only the id. */
export function ChatScreen({ route }) {
  return <Chat key={route.params.conversationId} {...route.params} />;
}

function Chat({ conversationId, person: routePerson, reason }) {
  const navigation = useNavigation();
  const { conversation, list } = useChat(conversationId);
  const messages = useSelector((state) => selectChatMessages(state, conversationId));
  const { failure, retryLoad } = useLoadFailure(list.failure);
  const [sheet, setSheet] = useState(null);
  const openMessageMenu = useCallback((message) => setSheet({ name: 'messageMenu', message }), []);

  // Null once the person has deleted their account, and undefined while unknown.
  const person = conversation ? conversation.person : routePerson;
  const isBlocked = useSelector(selectBlockedUserIds).includes(person?.userId);
  const hasMessages = messages.length > 0 && person !== null;

  useEffect(() => {
    if (isBlocked) {
      navigation.popToTop();
    }
  }, [isBlocked, navigation]);

  return (
    <Screen>
      <ChatHeader person={person} onOpenMenu={() => setSheet({ name: 'personMenu' })} />
      {hasMessages ? (
        <>
          <View style={styles.notice}>
            <StaleDataNotice
              failure={failure}
              offlineConsequence="We’ll send when you’re back."
              onRetry={retryLoad}
            />
          </View>
          <MessageList
            conversationId={conversationId}
            messages={messages}
            isLoadingOlder={list.isLoadingMore}
            onOpenMenu={openMessageMenu}
          />
        </>
      ) : (
        <ChatPlaceholder
          person={person}
          reason={reason}
          isLoaded={list.rows !== null}
          failure={failure}
          onRetry={retryLoad}
        />
      )}
      <ScreenFooter>
        {conversation?.isMessagingDisabled ? (
          <Notice
            tone="info"
            icon="lock-closed-outline"
            message="You can’t send messages in this conversation."
          />
        ) : (
          person && <Composer conversationId={conversationId} recipient={person} />
        )}
      </ScreenFooter>
      {sheet && person && (
        <ChatSheet
          sheet={sheet}
          conversationId={conversationId}
          person={person}
          onChange={setSheet}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.gutter, paddingBottom: 4 },
});
