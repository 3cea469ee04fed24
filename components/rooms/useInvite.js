import { useSelector } from 'react-redux';

import { useServices } from '../../hooks/useServices';
import { selectRoomCode } from '../../store/roomsSlice';

/** Returns `{ code, url }`, or null until the room's code has loaded. */
export function useInvite(roomId) {
  const { functionsUrl } = useServices().config;
  const code = useSelector((state) => selectRoomCode(state, roomId));
  return code ? { code, url: `${functionsUrl}/invite/${code}` } : null;
}
