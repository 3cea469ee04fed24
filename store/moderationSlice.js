import { createSelector, createSlice } from '@reduxjs/toolkit';

import { blockUser, fileReport, subscribeToBlockedPeople, unblockUser } from '../api/moderation';

import { createSubscription } from './createSubscription';
import { refreshRequested } from './deviceSlice';
import { defineEndpoint, serverApi } from './serverApi';

export const { useBlockUserMutation, useUnblockUserMutation, useFileReportMutation } =
  serverApi.injectEndpoints({
    endpoints: (build) => ({
      blockUser: build.mutation(defineEndpoint(blockUser)),
      unblockUser: build.mutation(defineEndpoint(unblockUser)),
      fileReport: build.mutation(defineEndpoint(fileReport)),
    }),
  });

export const watchBlockedPeople = createSubscription(
  'moderation/blocked',
  subscribeToBlockedPeople,
);

export const moderationSlice = createSlice({
  name: 'moderation',
  initialState: { blockedPeople: null, failure: null },
  extraReducers: (builder) =>
    builder
      .addCase(watchBlockedPeople.received, (state, { payload }) => ({
        blockedPeople: payload.data,
        failure: null,
      }))
      .addCase(watchBlockedPeople.failed, (state, { payload }) => {
        state.failure = payload.failure;
      })
      .addCase(refreshRequested, (state) => {
        state.failure = null;
      }),
  selectors: {
    selectBlockedPeople: (state) => state.blockedPeople,
    selectBlockedPeopleFailure: (state) => state.failure,
  },
});

export const { selectBlockedPeople, selectBlockedPeopleFailure } = moderationSlice.selectors;

export const selectBlockedUserIds = createSelector([selectBlockedPeople], (people) =>
  (people ?? []).map(({ userId }) => userId),
);
