import { useSelector } from 'react-redux';

import { selectRoom } from '../../store/roomsSlice';

export const GLOBAL_SCOPE_NAME = 'Everyone';

export function useScopeName(roomId) {
  const room = useSelector((state) => selectRoom(state, roomId));
  return roomId ? (room?.name ?? 'A room you left') : GLOBAL_SCOPE_NAME;
}
