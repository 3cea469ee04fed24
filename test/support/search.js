import { handleProfileSave } from '../../functions/src/indexing/indexProfile.js';

import { createUser } from './users.js';

export const TYPOGRAPHY_QUERY = 'a typography designer in Lisbon';
const TYPOGRAPHY_ANSWERS = ['Typography designer in Lisbon.', 'Font licensing.', ''];

/** Creates a user and runs the handler that the profile trigger would run. */
export async function createIndexedUser(server, fields) {
  const user = await createUser(server, { promptAnswers: TYPOGRAPHY_ANSWERS, ...fields });
  await handleProfileSave(server, user.id);
  return user;
}

export function createIndexedUsers(server, userCount, fields) {
  return Promise.all(Array.from({ length: userCount }, () => createIndexedUser(server, fields)));
}

/** Changes the profile as the app's Save does, and indexes it. */
export async function saveProfile(server, user, fields) {
  await server.updateDocument(`profiles/${user.id}`, { ...fields, index_state: 'pending' });
  await handleProfileSave(server, user.id);
}

export function getUserIds({ results }) {
  return results.map(({ userId }) => userId);
}
