import { useDispatch, useSelector } from 'react-redux';

import { JoinRoomSheet } from '../components/rooms/JoinRoomSheet';
import { inviteClosed, selectInviteCode } from '../store/deviceSlice';
import { selectEditorStatus } from '../store/profileEditorSlice';

/** Opens the join sheet for an invite link, once any profile save has finished. */
export function InviteHandler() {
  const dispatch = useDispatch();
  const inviteCode = useSelector(selectInviteCode);
  const isSavingProfile = useSelector(selectEditorStatus) !== 'editing';
  if (!inviteCode || isSavingProfile) {
    return null;
  }
  return (
    <JoinRoomSheet
      key={inviteCode}
      inviteCode={inviteCode}
      onClose={() => dispatch(inviteClosed())}
    />
  );
}
