import { writeEntry } from '../caching/accountStorage';

import { selectFirstInboxPage, selectReadTimes } from './inboxSlice';
import { selectNotificationSettings } from './notificationsSlice';
import { selectMessageDrafts, selectUnsentMessages } from './outboxSlice';
import { selectProfileDraft } from './profileEditorSlice';
import { selectOwnProfile } from './profileSlice';
import { selectRooms } from './roomsSlice';
import { selectLastResults, selectRecentSearches } from './searchSlice';
import { selectUserId } from './sessionSlice';

/** The state behind each entry of caching/formats.js. */
const ENTRY_SELECTORS = {
  profile: selectOwnProfile,
  profileDraft: selectProfileDraft,
  recentSearches: selectRecentSearches,
  lastResults: selectLastResults,
  inbox: selectFirstInboxPage,
  readTimes: selectReadTimes,
  outbox: selectUnsentMessages,
  messageDrafts: selectMessageDrafts,
  rooms: selectRooms,
  notificationSettings: selectNotificationSettings,
};

/** Never rejects: with a full disk the app keeps working from memory. */
export function persistEntry(name) {
  return async (dispatch, getState, { storage }) => {
    try {
      await writeEntry(storage, selectUserId(getState()), name, ENTRY_SELECTORS[name](getState()));
    } catch (error) {
      console.warn(`Stored entry "${name}" was not written: ${error.message}`);
    }
  };
}

export function addPersistenceListeners(startListening) {
  for (const [name, selectEntry] of Object.entries(ENTRY_SELECTORS)) {
    startListening({
      predicate: (action, state, previousState) =>
        selectUserId(state) !== null &&
        selectUserId(state) === selectUserId(previousState) &&
        selectEntry(state) !== selectEntry(previousState),
      effect: (action, { dispatch }) => dispatch(persistEntry(name)),
    });
  }
}
