import { createSelector, createSlice, isAnyOf } from '@reduxjs/toolkit';

import {
  archiveRoom,
  createRoom,
  joinRoom,
  leaveRoom,
  rotateRoomCode,
  subscribeToJoinedRoomIds,
  subscribeToRoom,
  subscribeToRoomCode,
} from '../api/rooms';

import { createSubscription } from './createSubscription';
import { refreshRequested } from './deviceSlice';
import { defineEndpoint, serverApi } from './serverApi';
import { sessionStarted } from './sessionSlice';

export const {
  useCreateRoomMutation,
  useJoinRoomMutation,
  useLeaveRoomMutation,
  useArchiveRoomMutation,
  useRotateRoomCodeMutation,
} = serverApi.injectEndpoints({
  endpoints: (build) => ({
    createRoom: build.mutation(defineEndpoint(createRoom)),
    joinRoom: build.mutation(defineEndpoint(joinRoom)),
    leaveRoom: build.mutation(defineEndpoint(leaveRoom)),
    archiveRoom: build.mutation(defineEndpoint(archiveRoom)),
    rotateRoomCode: build.mutation(defineEndpoint(rotateRoomCode)),
  }),
});

export const watchJoinedRoomIds = createSubscription('rooms/joinedIds', subscribeToJoinedRoomIds);
export const watchRoom = createSubscription('rooms/room', subscribeToRoom);
export const watchRoomCode = createSubscription('rooms/code', subscribeToRoomCode);

const isSubscriptionFailure = isAnyOf(
  watchJoinedRoomIds.failed,
  watchRoom.failed,
  watchRoomCode.failed,
);

export const roomsSlice = createSlice({
  name: 'rooms',
  initialState: { joinedRoomIds: null, roomsById: {}, codesByRoomId: {}, failure: null },
  extraReducers: (builder) =>
    builder
      .addCase(sessionStarted, (state, { payload: { entries } }) => {
        if (entries.rooms) {
          state.joinedRoomIds = entries.rooms.map(({ roomId }) => roomId);
          state.roomsById = Object.fromEntries(entries.rooms.map((room) => [room.roomId, room]));
        }
      })
      .addCase(watchJoinedRoomIds.received, (state, { payload }) => {
        state.joinedRoomIds = payload.data;
        state.failure = null;
      })
      .addCase(watchRoom.received, (state, { payload }) => {
        state.roomsById[payload.roomId] = payload.data;
      })
      .addCase(watchRoomCode.received, (state, { payload }) => {
        state.codesByRoomId[payload.roomId] = payload.data;
      })
      .addCase(refreshRequested, (state) => {
        state.failure = null;
      })
      .addMatcher(isSubscriptionFailure, (state, { payload }) => {
        state.failure = payload.failure;
      }),
  selectors: {
    selectJoinedRoomIds: (state) => state.joinedRoomIds,
    selectRoom: (state, roomId) =>
      state.joinedRoomIds?.includes(roomId) ? state.roomsById[roomId] : undefined,
    selectRoomCode: (state, roomId) => state.codesByRoomId[roomId],
    selectRoomsFailure: (state) => state.failure,
    /** Archived rooms come last. Null until there is a room to show, or known to be none. */
    selectRooms: createSelector(
      [(state) => state.joinedRoomIds, (state) => state.roomsById],
      (joinedRoomIds, roomsById) => {
        const rooms = (joinedRoomIds ?? [])
          .map((roomId) => roomsById[roomId])
          .filter(Boolean)
          .sort((first, second) => first.isArchived - second.isArchived);
        return rooms.length > 0 || joinedRoomIds?.length === 0 ? rooms : null;
      },
    ),
  },
});

export const { selectJoinedRoomIds, selectRoom, selectRoomCode, selectRoomsFailure, selectRooms } =
  roomsSlice.selectors;
