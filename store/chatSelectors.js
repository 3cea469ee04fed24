import { createSelector } from '@reduxjs/toolkit';

import { normalizeLine } from '../functions/common/text';

import { containsMessage, selectChat } from './chatSlice';
import { selectInboxList } from './inboxSlice';
import { selectBlockedUserIds } from './moderationSlice';
import { selectUnsentMessages } from './outboxSlice';

/**
 * Returns the Inbox with unsent messages applied. Their conversations come first, also when the
 * server has no such conversation yet, so that a pending or failed message is always reachable.
 */
export const selectInboxRows = createSelector(
  [(state) => selectInboxList(state).rows, selectUnsentMessages, selectBlockedUserIds],
  (conversations, unsentMessages, blockedUserIds) => {
    const unsentRows = new Map(
      unsentMessages
        .filter(({ recipient }) => !blockedUserIds.includes(recipient.userId))
        .map((message) => [message.conversationId, buildUnsentRow(message)]),
    );
    if (!conversations && unsentRows.size === 0) {
      return null;
    }
    const otherRows = (conversations ?? []).filter((row) => !unsentRows.has(row.conversationId));
    return [...Array.from(unsentRows.values()).reverse(), ...otherRows];
  },
);

function buildUnsentRow({ conversationId, recipient, body, state, createdAt }) {
  return {
    conversationId,
    person: recipient,
    lastMessage: { isOwn: true, preview: normalizeLine(body), state },
    lastMessageAt: createdAt,
  };
}

/** Uses the Inbox's copy until the chat's own listener answers, which it does not do offline. */
export function selectConversation(state, conversationId) {
  const { conversation } = selectChat(state, conversationId);
  if (conversation !== undefined) {
    return conversation;
  }
  return selectInboxList(state).rows?.find((row) => row.conversationId === conversationId);
}

/** Returns the messages newest first. Local ones are ordered by the queue, never by the clock. */
export const selectChatMessages = createSelector(
  [
    (state, conversationId) => selectChat(state, conversationId).list.rows,
    (state, conversationId) => selectChat(state, conversationId).acceptedMessages,
    selectUnsentMessages,
    (state, conversationId) => conversationId,
  ],
  (rows, acceptedMessages, unsentMessages, conversationId) => {
    const localMessages = [...acceptedMessages, ...unsentMessages]
      .filter((message) => message.conversationId === conversationId)
      .filter((message) => !containsMessage(rows, message))
      .map((message) => ({ ...message, isOwn: true }));
    return [...localMessages.reverse(), ...(rows ?? [])];
  },
);
