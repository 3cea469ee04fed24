import { createSlice } from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';

import { normalizeText } from '../functions/common/text';

import { watchInbox } from './inboxSlice';
import { sessionStarted } from './sessionSlice';

function removeMessage(state, { payload: { clientId } }) {
  state.messages = state.messages.filter((message) => message.clientId !== clientId);
}

function updateMessage(state, clientId, fields) {
  state.messages = state.messages.map((message) =>
    message.clientId === clientId ? { ...message, ...fields } : message,
  );
}

/** The send queue's messages, oldest first, and the composer drafts by conversation id. */
export const outboxSlice = createSlice({
  name: 'outbox',
  initialState: { messages: [], drafts: {} },
  reducers: {
    messageDraftChanged(state, { payload: { conversationId, text } }) {
      if (text === '') {
        delete state.drafts[conversationId];
      } else {
        state.drafts[conversationId] = text;
      }
    },
    messageQueued: {
      prepare: ({ conversationId, recipient, text }) => ({
        payload: {
          clientId: uuid.v4(),
          conversationId,
          recipient,
          body: normalizeText(text),
          createdAt: Date.now(),
          state: 'pending',
          failure: null,
        },
      }),
      reducer(state, { payload: message }) {
        state.messages.push(message);
        delete state.drafts[message.conversationId];
      },
    },
    messageSent: removeMessage,
    messageDiscarded: removeMessage,
    messageRefused(state, { payload: { clientId, failure } }) {
      updateMessage(state, clientId, { state: 'failed', failure });
    },
    messageRetried(state, { payload: { clientId } }) {
      updateMessage(state, clientId, { state: 'pending', failure: null });
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { entries } }) => ({
        messages: entries.outbox ?? [],
        drafts: entries.messageDrafts ?? {},
      }))
      // An unsent message holds its recipient's id and name, which a deletion must remove.
      .addCase(watchInbox.received, (state, { payload: { data: conversations } }) => {
        for (const { conversationId } of conversations.filter(({ person }) => !person)) {
          state.messages = state.messages.filter(
            (message) => message.conversationId !== conversationId,
          );
          delete state.drafts[conversationId];
        }
      }),
  selectors: {
    selectUnsentMessages: (state) => state.messages,
    selectMessageDrafts: (state) => state.drafts,
  },
});

export const {
  messageDraftChanged,
  messageQueued,
  messageSent,
  messageRefused,
  messageRetried,
  messageDiscarded,
} = outboxSlice.actions;
export const { selectUnsentMessages, selectMessageDrafts } = outboxSlice.selectors;
