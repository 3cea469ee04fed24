import { createSelector, createSlice } from '@reduxjs/toolkit';

import { subscribeToInbox } from '../api/chat';
import { markConversationRead, subscribeToReadTimes } from '../api/readMarkers';
import { PAGE_SIZE } from '../functions/common/limits';

import { createSubscription } from './createSubscription';
import { refreshRequested } from './deviceSlice';
import { createPagedList, receiveFailure, receiveRows, requestMoreRows } from './pagedList';
import { defineEndpoint, serverApi } from './serverApi';
import { sessionStarted } from './sessionSlice';

export const { useMarkConversationReadMutation } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    markConversationRead: build.mutation(defineEndpoint(markConversationRead)),
  }),
});

export const watchInbox = createSubscription('inbox/conversations', subscribeToInbox);
export const watchReadTimes = createSubscription('inbox/readTimes', subscribeToReadTimes);

/** Both times are the server's. A conversation whose marker has not loaded yet counts as read. */
function isUnread({ conversationId, lastMessage, lastMessageAt }, readTimes) {
  return lastMessage?.isOwn === false && lastMessageAt > (readTimes[conversationId] ?? Infinity);
}

export const inboxSlice = createSlice({
  name: 'inbox',
  initialState: { list: createPagedList(), readTimes: {} },
  reducers: {
    moreConversationsRequested: (state) => requestMoreRows(state.list),
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { entries } }) => ({
        list: createPagedList(entries.inbox),
        readTimes: entries.readTimes ?? {},
      }))
      .addCase(watchInbox.received, (state, { payload }) => receiveRows(state.list, payload.data))
      .addCase(watchInbox.failed, (state, { payload }) =>
        receiveFailure(state.list, payload.failure),
      )
      .addCase(watchReadTimes.received, (state, { payload }) => {
        Object.assign(state.readTimes, payload.data);
      })
      .addCase(refreshRequested, (state) => {
        state.list.failure = null;
      }),
  selectors: {
    selectInboxList: (state) => state.list,
    selectReadTimes: (state) => state.readTimes,
    selectIsUnread: (state, conversation) => isUnread(conversation, state.readTimes),
    selectUnreadCount: (state) =>
      state.list.rows?.filter((row) => isUnread(row, state.readTimes)).length ?? 0,
    selectFirstInboxPage: createSelector(
      [(state) => state.list.rows],
      (rows) => rows?.slice(0, PAGE_SIZE) ?? null,
    ),
  },
});

export const { moreConversationsRequested } = inboxSlice.actions;
export const {
  selectInboxList,
  selectReadTimes,
  selectIsUnread,
  selectUnreadCount,
  selectFirstInboxPage,
} = inboxSlice.selectors;
