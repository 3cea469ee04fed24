import { combineSlices, configureStore, createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';

import { chatSlice } from './chatSlice';
import { deviceSlice } from './deviceSlice';
import { inboxSlice } from './inboxSlice';
import { moderationSlice } from './moderationSlice';
import { notificationsSlice } from './notificationsSlice';
import { outboxSlice } from './outboxSlice';
import { addPersistenceListeners } from './persistence';
import { profileEditorSlice } from './profileEditorSlice';
import { profileSlice } from './profileSlice';
import { roomsSlice } from './roomsSlice';
import { searchSlice } from './searchSlice';
import { addSendQueueListener } from './sendQueue';
import { serverApi } from './serverApi';
import { addSessionListeners } from './sessionLifecycle';
import { sessionEnded, sessionSlice, sessionStarted } from './sessionSlice';
import { addSyncListeners } from './syncListeners';

const reduceSlices = combineSlices(
  chatSlice,
  deviceSlice,
  inboxSlice,
  moderationSlice,
  notificationsSlice,
  outboxSlice,
  profileEditorSlice,
  profileSlice,
  roomsSlice,
  searchSlice,
  serverApi,
  sessionSlice,
);

const isSessionBoundary = isAnyOf(sessionStarted, sessionEnded);

function reduceState(state, action) {
  return reduceSlices(isSessionBoundary(action) ? { device: state.device } : state, action);
}

/** Thunks, listeners and endpoints receive `services` as their extra argument. */
export function createStore(services) {
  const { middleware, startListening } = createListenerMiddleware({ extra: services });
  addPersistenceListeners(startListening);
  addSessionListeners(startListening);
  addSendQueueListener(startListening);
  addSyncListeners(startListening);

  return configureStore({
    reducer: reduceState,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(middleware)
        .concat(serverApi.middleware),
  });
}
