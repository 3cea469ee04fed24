import { useSelector } from 'react-redux';

import { useSubscription } from '../hooks/useSubscription';
import { selectInboxList, watchInbox, watchReadTimes } from '../store/inboxSlice';
import { watchBlockedPeople } from '../store/moderationSlice';
import { watchOwnProfile } from '../store/profileSlice';
import { selectJoinedRoomIds, watchJoinedRoomIds, watchRoom } from '../store/roomsSlice';
import { watchRecentSearches } from '../store/searchSlice';
import { watchUserStatus } from '../store/sessionLifecycle';

/** Runs the listeners that last for a whole session. `status` is the session's. */
export function AccountSubscriptions({ status }) {
  useSubscription(watchUserStatus, {}, status === 'active' || status === 'deleting');
  return status === 'active' && <ActiveAccountSubscriptions />;
}

function ActiveAccountSubscriptions() {
  const { rows, rowLimit } = useSelector(selectInboxList);
  const roomIds = useSelector(selectJoinedRoomIds);
  // Sorted, so that a new message does not restart the listener by reordering the Inbox.
  const conversationIds = (rows ?? []).map(({ conversationId }) => conversationId).sort();

  useSubscription(watchOwnProfile);
  useSubscription(watchRecentSearches);
  useSubscription(watchInbox, { rowLimit });
  useSubscription(watchReadTimes, { conversationIds });
  useSubscription(watchBlockedPeople);
  useSubscription(watchJoinedRoomIds);
  return roomIds?.map((roomId) => <RoomSubscription key={roomId} roomId={roomId} />);
}

// The rules let nobody list rooms, so each one has its own listener.
function RoomSubscription({ roomId }) {
  useSubscription(watchRoom, { roomId });
  return null;
}
