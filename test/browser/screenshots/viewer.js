import people from '../../../dev/demo/people.json' with { type: 'json' };
import { createUser } from '../../support/users.js';

export const LISTENER_REQUESTS = /Firestore\/Listen/;

/** Creates a copy of the first demo person, so that no scenario changes another one's account. */
export async function createViewer(backend, fields) {
  const [{ id, displayName, promptAnswers }] = people;
  const viewer = await createUser(backend, { displayName, promptAnswers, ...fields });
  const { photo_url: photoUrl } = await backend.readDocument(`profiles/${id}`);
  await backend.updateDocument(`profiles/${viewer.id}`, { photo_url: photoUrl });
  return viewer;
}

export async function searchFor(app, query) {
  await app.fillField('Describe the person', query);
  await app.pressControl('Find people');
}
