import { randomUUID } from 'node:crypto';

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
