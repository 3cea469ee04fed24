import { sendMessage } from '../scenarios';
import { createUser, createUsers, waitUntilIndexed } from '../users';

import { backend } from './phone';

/** Tests share one project, so each searches for a city that only its own profiles name. */
function createCityName() {
  return `City${crypto.randomUUID().slice(0, 8)}`;
}

/** Returns an indexed user with the `query` that finds them. */
export async function createDesigner({ displayName = 'Inês', city = createCityName() } = {}) {
  const promptAnswers = [`Typography designer in ${city}.`, 'Font licensing.', ''];
  const user = await createUser(backend, { displayName, promptAnswers });
  await waitUntilIndexed(backend, user);
  return { ...user, city, query: `a typography designer in ${city}` };
}

/** Ana has sent Ben "Hello". */
export async function createConversation() {
  const [ana, ben] = await createUsers(backend, 2);
  return { ana, ben, ...(await sendMessage(backend, ana, ben, 'Hello')) };
}

export async function readMessageBodies(conversationId) {
  const messages = backend.firestore.collection(`conversations/${conversationId}/messages`);
  return (await messages.orderBy('created_at').get()).docs.map((message) => message.get('body'));
}
