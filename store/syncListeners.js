import { selectIsForeground, selectIsOnline } from './deviceSlice';
import { selectInboxList, watchInbox } from './inboxSlice';
import {
  selectNotificationSettings,
  setNotificationsEnabled,
  syncPushToken,
} from './notificationsSlice';
import { messageSent } from './outboxSlice';
import { refreshLastResults } from './searchSlice';
import { selectSessionStatus } from './sessionSlice';

const selectIsInUse = (state) =>
  selectSessionStatus(state) === 'active' && selectIsForeground(state);

/** Keeps the device's push token and stored copies synchronized with the server. */
export function addSyncListeners(startListening) {
  startListening({
    predicate(action, state, previousState) {
      const hasReconnected = selectIsOnline(state) && !selectIsOnline(previousState);
      return selectIsInUse(state) && (hasReconnected || !selectIsInUse(previousState));
    },
    effect: (action, { dispatch }) =>
      Promise.all([dispatch(syncPushToken()), dispatch(refreshLastResults())]),
  });

  startListening({
    predicate: (action, state) =>
      messageSent.match(action) && !selectNotificationSettings(state).hasRequestedPermission,
    effect: (action, { dispatch }) => dispatch(setNotificationsEnabled(true)),
  });

  startListening({
    predicate: (action, state, previousState) =>
      watchInbox.received.match(action) &&
      countDeletedPeople(state) > countDeletedPeople(previousState),
    effect: (action, { dispatch, extra: { images } }) =>
      Promise.all([images.clearCache(), dispatch(refreshLastResults())]),
  });
}

function countDeletedPeople(state) {
  return selectInboxList(state).rows?.filter(({ person }) => !person).length ?? 0;
}
