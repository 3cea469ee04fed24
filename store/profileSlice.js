import { createSlice } from '@reduxjs/toolkit';

import {
  deletePhoto,
  getProfile,
  retryIndexing,
  saveProfile,
  setFindMe,
  subscribeToOwnProfile,
  uploadPhoto,
} from '../api/profiles';
import { meetsFindabilityThreshold } from '../functions/common/profile';

import { createSubscription } from './createSubscription';
import { refreshRequested } from './deviceSlice';
import { defineEndpoint, serverApi } from './serverApi';
import { sessionStarted } from './sessionSlice';

export const profileApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query(defineEndpoint(getProfile)),
    saveProfile: build.mutation(defineEndpoint(saveProfile)),
    setFindMe: build.mutation(defineEndpoint(setFindMe)),
    retryIndexing: build.mutation(defineEndpoint(retryIndexing)),
    uploadPhoto: build.mutation(defineEndpoint(uploadPhoto)),
    deletePhoto: build.mutation(defineEndpoint(deletePhoto)),
  }),
});

export const { useGetProfileQuery, useSetFindMeMutation, useRetryIndexingMutation } = profileApi;

export const watchOwnProfile = createSubscription('profile/own', subscribeToOwnProfile);

export const profileSlice = createSlice({
  name: 'profile',
  initialState: { profile: null, isLoaded: false, failure: null },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { entries } }) => {
        state.profile = entries.profile ?? null;
        state.isLoaded = state.profile !== null;
      })
      .addCase(watchOwnProfile.received, (state, { payload }) => ({
        profile: payload.data,
        isLoaded: true,
        failure: null,
      }))
      .addCase(watchOwnProfile.failed, (state, { payload }) => {
        state.failure = payload.failure;
      })
      .addCase(refreshRequested, (state) => {
        state.failure = null;
      })
      // The first Save opens the app without waiting for the snapshot.
      .addMatcher(profileApi.endpoints.saveProfile.matchFulfilled, (state, { payload }) => {
        state.profile ??= payload;
      }),
  selectors: {
    selectOwnProfile: (state) => state.profile,
    selectIsFindable: ({ profile }) =>
      meetsFindabilityThreshold(profile) && profile.findMe && profile.indexState !== 'failed',
    selectIsProfileLoaded: (state) => state.isLoaded,
    selectProfileFailure: (state) => state.failure,
  },
});

export const { selectOwnProfile, selectIsFindable, selectIsProfileLoaded, selectProfileFailure } =
  profileSlice.selectors;
