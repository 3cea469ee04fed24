import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { subscribeToConversation, subscribeToMessages } from '../api/chat';

import { createSubscription } from './createSubscription';
import { refreshRequested } from './deviceSlice';
import { messageSent } from './outboxSlice';
import { createPagedList, receiveFailure, receiveRows, requestMoreRows } from './pagedList';

export const watchConversation = createSubscription('chat/conversation', subscribeToConversation);
export const watchMessages = createSubscription('chat/messages', subscribeToMessages);

const NEW_CHAT = {
  /** Undefined until loaded, and null if the user has no such conversation. */
  conversation: undefined,
  list: createPagedList(),
  /** Messages that the server has accepted and the listener has not delivered yet. */
  acceptedMessages: [],
};

export function containsMessage(rows, { clientId }) {
  return rows?.some((row) => row.clientId === clientId);
}

/** Returns a reducer that applies `update` to the chat that the action names, if it is open. */
function updateOpenChat(update) {
  return (state, { payload }) => {
    const chat = state.chatsById[payload.conversationId];
    if (chat) {
      update(chat, payload);
    }
  };
}

export const chatSlice = createSlice({
  name: 'chat',
  initialState: { chatsById: {} },
  reducers: {
    chatOpened(state, { payload: { conversationId } }) {
      state.chatsById[conversationId] = NEW_CHAT;
    },
    chatClosed(state, { payload: { conversationId } }) {
      delete state.chatsById[conversationId];
    },
    olderMessagesRequested: updateOpenChat((chat) => requestMoreRows(chat.list)),
  },
  extraReducers: (builder) =>
    builder
      .addCase(
        watchConversation.received,
        updateOpenChat((chat, { data: conversation }) => {
          chat.conversation = conversation;
          if (!conversation) {
            receiveRows(chat.list, []);
          }
        }),
      )
      .addCase(
        watchMessages.received,
        updateOpenChat((chat, { data: rows }) => {
          receiveRows(chat.list, rows);
          chat.acceptedMessages = chat.acceptedMessages.filter(
            (message) => !containsMessage(rows, message),
          );
        }),
      )
      .addCase(
        messageSent,
        updateOpenChat((chat, message) => {
          if (!containsMessage(chat.list.rows, message)) {
            chat.acceptedMessages.push({ ...message, state: 'sent' });
          }
        }),
      )
      .addCase(refreshRequested, (state) => {
        for (const chat of Object.values(state.chatsById)) {
          chat.list.failure = null;
        }
      })
      .addMatcher(
        isAnyOf(watchConversation.failed, watchMessages.failed),
        updateOpenChat((chat, { failure }) => receiveFailure(chat.list, failure)),
      ),
  selectors: {
    selectChat: (state, conversationId) => state.chatsById[conversationId] ?? NEW_CHAT,
  },
});

export const { chatOpened, chatClosed, olderMessagesRequested } = chatSlice.actions;
export const { selectChat } = chatSlice.selectors;
