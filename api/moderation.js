import { collection, query, where } from 'firebase/firestore';

import { callFunction, subscribeToSnapshots } from './requests.js';

export function blockUser(services, userId) {
  return callFunction(services, 'blockUser', { userId });
}

export function unblockUser(services, userId) {
  return callFunction(services, 'unblockUser', { userId });
}

export function fileReport(services, report) {
  return callFunction(services, 'fileReport', report);
}

export function subscribeToBlockedPeople({ firestore }, { userId }, observer) {
  const blocks = query(collection(firestore, 'blocks'), where('blocker_id', '==', userId));
  return subscribeToSnapshots(blocks, ({ docs }) => docs.map(parseBlockedPerson), observer);
}

function parseBlockedPerson(snapshot) {
  return {
    userId: snapshot.get('blocked_id'),
    displayName: snapshot.get('blocked_profile.display_name'),
    photoUrl: snapshot.get('blocked_profile.photo_url'),
  };
}
