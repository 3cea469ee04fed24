import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useSubscription } from '../../hooks/useSubscription';
import { selectConversation } from '../../store/chatSelectors';
import {
  chatClosed,
  chatOpened,
  selectChat,
  watchConversation,
  watchMessages,
} from '../../store/chatSlice';
import { selectIsForeground, selectIsOnline } from '../../store/deviceSlice';
import { selectReadTimes, useMarkConversationReadMutation } from '../../store/inboxSlice';

const MARKER_RETRY_MS = 5000;

/** Keeps a conversation and its messages loaded, and marks them read while they are on screen. */
export function useChat(conversationId) {
  const dispatch = useDispatch();
  const conversation = useSelector((state) => selectConversation(state, conversationId));
  const { list } = useSelector((state) => selectChat(state, conversationId));

  useEffect(() => {
    dispatch(chatOpened({ conversationId }));
    return () => dispatch(chatClosed({ conversationId }));
  }, [dispatch, conversationId]);
  useSubscription(watchConversation, { conversationId });
  // The rules deny this listener until the conversation exists.
  useSubscription(
    watchMessages,
    { conversationId, rowLimit: list.rowLimit },
    Boolean(conversation),
  );
  useReadMarker(conversationId, list.rows?.find(({ isOwn }) => !isOwn)?.createdAt ?? 0);

  return { conversation, list };
}

function useReadMarker(conversationId, lastReceivedAt) {
  const [markConversationRead] = useMarkConversationReadMutation();
  const isFocused = useIsFocused();
  const isForeground = useSelector(selectIsForeground);
  const isOnline = useSelector(selectIsOnline);
  const lastReadAt = useSelector((state) => selectReadTimes(state)[conversationId] ?? 0);
  const isMarkerOutdated = isFocused && isForeground && isOnline && lastReceivedAt > lastReadAt;

  // Repeats until the marker's snapshot shows that a write has succeeded.
  useEffect(() => {
    if (!isMarkerOutdated) {
      return undefined;
    }
    markConversationRead(conversationId);
    const intervalId = setInterval(() => markConversationRead(conversationId), MARKER_RETRY_MS);
    return () => clearInterval(intervalId);
  }, [isMarkerOutdated, lastReceivedAt, conversationId, markConversationRead]);
}
