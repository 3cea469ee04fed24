import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import pRetry from 'p-retry';

import { sendMessage } from '../../functions/src/chat/sendMessage.js';
import { uploadPhoto } from '../../functions/src/profiles/profilePhoto.js';
import { createRoom } from '../../functions/src/rooms/createRoom.js';
import { archiveRoom } from '../../functions/src/rooms/creatorActions.js';
import { joinRoom } from '../../functions/src/rooms/joinRoom.js';
import { writeUserDocuments } from '../userDocuments.js';

import messages from './messages.json' with { type: 'json' };
import people from './people.json' with { type: 'json' };
import { drawPortrait } from './portrait.js';
import rooms from './rooms.json' with { type: 'json' };

/** Creates the demo people, rooms and messages, unless an earlier run completed. */
export async function seedDemoData(dependencies) {
  const { firestore } = dependencies;
  const seedReference = firestore.doc('dev/seed');
  if ((await seedReference.get()).exists) {
    return;
  }

  console.log(`Creating and indexing ${people.length} demo people…`);
  await pMap(people, (person) => seedPerson(dependencies, person), { concurrency: 4 });
  await waitUntilIndexed(firestore);
  await pMap(people, (person) => seedPhoto(dependencies, person), { concurrency: 4 });
  for (const room of rooms) {
    await seedRoom(dependencies, room);
  }
  for (const [index, { senderId, ...message }] of messages.entries()) {
    await sendMessage(dependencies, senderId, { ...message, clientId: `demo-${index}` });
  }
  await seedReference.set({ completed_at: FieldValue.serverTimestamp() });
}

async function seedPerson({ auth, firestore }, person) {
  const { users } = await auth.getUsers([{ uid: person.id }]);
  if (users.length === 0) {
    const email = `${person.id}@example.com`;
    await auth.createUser({ uid: person.id, email, emailVerified: true });
  }
  await writeUserDocuments(firestore, person);
}

async function seedPhoto(dependencies, person) {
  const portrait = await drawPortrait(person);
  await uploadPhoto(dependencies, person.id, { imageBase64: portrait.toString('base64') });
}

async function seedRoom(dependencies, { creatorId, memberIds, isArchived, ...fields }) {
  const { roomId, code } = await createRoom(dependencies, creatorId, fields);
  for (const memberId of memberIds) {
    await joinRoom(dependencies, memberId, { code });
  }
  if (isArchived) {
    await archiveRoom(dependencies, creatorId, { roomId });
  }
}

function waitUntilIndexed(firestore) {
  const pendingProfiles = firestore.collection('profiles').where('index_state', '!=', 'indexed');
  return pRetry(
    async () => {
      const { size } = await pendingProfiles.select().get();
      if (size > 0) {
        throw new Error(`${size} demo profiles were not indexed within 3 minutes`);
      }
    },
    { retries: 360, factor: 1, minTimeout: 500 },
  );
}
