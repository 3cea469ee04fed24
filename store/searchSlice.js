import { createSelector, createSlice } from '@reduxjs/toolkit';

import { deleteSearches, getResults, subscribeToRecentSearches } from '../api/search';

import { createSubscription } from './createSubscription';
import { watchJoinedRoomIds } from './roomsSlice';
import { defineEndpoint, runMutation, serverApi } from './serverApi';
import { sessionStarted } from './sessionSlice';

const searchApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getResults: build.query(defineEndpoint(getResults)),
    refreshResults: build.mutation(defineEndpoint(getResults)),
    deleteSearches: build.mutation(defineEndpoint(deleteSearches)),
  }),
});

const { endpoints } = searchApi;
export const { useGetResultsQuery, useDeleteSearchesMutation } = searchApi;

export const watchRecentSearches = createSubscription('search/recent', subscribeToRecentSearches);

export function isSearchRevoked(failure) {
  return ['search_not_found', 'not_room_member'].includes(failure.reason);
}

export const searchSlice = createSlice({
  name: 'search',
  initialState: {
    queryDraft: '',
    scopeRoomId: null,
    recentSearches: [],
    lastResults: null,
    lastRequestId: null,
  },
  reducers: {
    queryChanged(state, { payload: query }) {
      state.queryDraft = query;
    },
    scopeChanged(state, { payload: roomId }) {
      state.scopeRoomId = roomId;
    },
    lastResultsRefreshed(state, { payload: { searchId, reply } }) {
      if (state.lastResults?.searchId === searchId) {
        state.lastResults = reply;
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { entries } }) => {
        state.recentSearches = entries.recentSearches ?? [];
        state.lastResults = entries.lastResults ?? null;
      })
      .addCase(watchRecentSearches.received, (state, { payload }) => {
        state.recentSearches = payload.data;
      })
      .addCase(watchJoinedRoomIds.received, (state, { payload: { data: roomIds } }) => {
        if (!roomIds.includes(state.scopeRoomId)) {
          state.scopeRoomId = null;
        }
      })
      .addMatcher(endpoints.getResults.matchPending, (state, { meta }) => {
        state.lastRequestId = meta.requestId;
      })
      .addMatcher(endpoints.getResults.matchFulfilled, (state, { meta, payload }) => {
        if (meta.requestId === state.lastRequestId) {
          state.lastResults = payload;
        }
      })
      .addMatcher(endpoints.deleteSearches.matchFulfilled, (state, { meta }) => {
        if (meta.arg.originalArgs.includes(state.lastResults?.searchId)) {
          state.lastResults = null;
        }
      }),
  selectors: {
    selectQueryDraft: (state) => state.queryDraft,
    selectScopeRoomId: (state) => state.scopeRoomId,
    selectRecentSearches: (state) => state.recentSearches,
    selectLastResults: (state) => state.lastResults,
  },
});

const { lastResultsRefreshed } = searchSlice.actions;
export const { queryChanged, scopeChanged } = searchSlice.actions;
export const { selectQueryDraft, selectScopeRoomId, selectRecentSearches, selectLastResults } =
  searchSlice.selectors;

/** Shows a repeated search once. `searchIds` lists every run of it, for deletion. */
export const selectDistinctSearches = createSelector([selectRecentSearches], (searches) =>
  searches
    .map((search) => ({
      ...search,
      searchIds: searches
        .filter(({ query, roomId }) => query === search.query && roomId === search.roomId)
        .map(({ searchId }) => searchId),
    }))
    .filter(({ searchId, searchIds }) => searchId === searchIds[0]),
);

/** Drops people who have since become unavailable from the results that are kept for offline use. */
export function refreshLastResults() {
  return async (dispatch, getState, { images }) => {
    const lastResults = selectLastResults(getState());
    if (!lastResults) {
      return;
    }
    const { searchId, results } = lastResults;
    const { data, error } = await dispatch(runMutation(endpoints.refreshResults, { searchId }));
    if (error && !isSearchRevoked(error)) {
      return;
    }
    dispatch(lastResultsRefreshed({ searchId, reply: data ?? null }));
    if (!data || data.results.length < results.length) {
      await images.clearCache();
    }
  };
}
