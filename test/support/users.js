import { randomUUID } from 'node:crypto';

import pRetry from 'p-retry';

import { writeUserDocuments } from '../../dev/userDocuments.js';

export const FINDABLE_ANSWERS = ['I keep bees in Leeds.', 'Swarm control and honey labels.', ''];

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Creates an Auth account with a saved profile that is not indexed yet. */
export async function createUser({ auth, firestore }, fields) {
  const { uid, email } = await auth.createUser({ email: createEmail(), emailVerified: true });
  const user = {
    id: uid,
    displayName: 'Dana Whitlock',
    promptAnswers: FINDABLE_ANSWERS,
    ...fields,
  };
  await writeUserDocuments(firestore, user);
  return { ...user, email };
}

/** Creates up to three users, named Ana, Ben and Cleo. */
export function createUsers(backend, userCount) {
  const names = ['Ana', 'Ben', 'Cleo'].slice(0, userCount);
  return Promise.all(names.map((displayName) => createUser(backend, { displayName })));
}

/** Waits for the emulated trigger to index the user's profile. */
export function waitUntilIndexed(backend, user) {
  return pRetry(
    async () => {
      const { index_state: indexState } = await backend.readDocument(`profiles/${user.id}`);
      if (indexState !== 'indexed') {
        throw new Error(`index_state of ${user.id} is ${indexState}`);
      }
    },
    { retries: 1200, factor: 1, minTimeout: 50 },
  );
}
