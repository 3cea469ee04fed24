import { collection, doc, orderBy, query, where } from 'firebase/firestore';

import { callFunction, subscribeToSnapshots } from './requests.js';

export function createRoom(services, { name, description }) {
  return callFunction(services, 'createRoom', { name, description });
}

export function joinRoom(services, code) {
  return callFunction(services, 'joinRoom', { code });
}

export function leaveRoom(services, roomId) {
  return callFunction(services, 'leaveRoom', { roomId });
}

export function archiveRoom(services, roomId) {
  return callFunction(services, 'archiveRoom', { roomId });
}

export function rotateRoomCode(services, roomId) {
  return callFunction(services, 'rotateRoomCode', { roomId });
}

export function subscribeToJoinedRoomIds({ firestore }, { userId }, observer) {
  const memberships = query(
    collection(firestore, 'room_members'),
    where('user_id', '==', userId),
    orderBy('joined_at', 'desc'),
  );
  const parseRoomIds = ({ docs }) => docs.map((membership) => membership.get('room_id'));
  return subscribeToSnapshots(memberships, parseRoomIds, observer);
}

export function subscribeToRoom({ firestore }, { userId, roomId }, observer) {
  const parseRoom = (snapshot) => ({
    roomId,
    name: snapshot.get('name'),
    description: snapshot.get('description'),
    memberCount: snapshot.get('member_count'),
    isArchived: snapshot.get('archived'),
    isCreator: snapshot.get('creator_id') === userId,
  });
  return subscribeToSnapshots(doc(firestore, 'rooms', roomId), parseRoom, observer);
}

export function subscribeToRoomCode({ firestore }, { roomId }, observer) {
  const codes = query(collection(firestore, 'room_codes'), where('room_id', '==', roomId));
  return subscribeToSnapshots(codes, ({ docs }) => docs[0]?.id ?? null, observer);
}
