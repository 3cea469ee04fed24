import { deleteRateLimits } from '../../../functions/src/rateLimit.js';
import { createRoom, sendMessage } from '../../support/scenarios.js';
import { createUser, waitUntilIndexed } from '../../support/users.js';

import { searchFor } from './viewer.js';

const LONG_ROOM_NAME = 'The International Congress of Zeppelin Upholsterers in 2027';

async function createExtremeData(backend) {
  const viewer = await createUser(backend, {
    displayName: 'Wolfeschlegelsteinhausenbergerdorffwelch',
  });
  const people = await Promise.all(
    [
      ['María de los Ángeles Fernández-Etxeberri', 'Zeppelin upholsterer 🎈🧵', '🎉'.repeat(20)],
      ['ليلى عبد الرحمن', 'أعمل في تنجيد المناطيد في القاهرة.', 'Zeppelin upholsterer.'],
      ['森本 由紀', '京都で飛行船の内装を手がけています。', 'Zeppelin upholsterer.'],
    ].map(([displayName, ...answers]) =>
      createUser(backend, {
        displayName,
        promptAnswers: [...answers, ''],
        longText: 'I stitch every seat by hand, very slowly. '.repeat(100).slice(0, 4000),
      }),
    ),
  );
  await Promise.all(people.map((person) => waitUntilIndexed(backend, person)));
  for (let number = 1; number <= 30; number += 1) {
    await deleteRateLimits(backend.firestore, viewer.id);
    const name = number === 30 ? LONG_ROOM_NAME : `Meetup ${number}`;
    await createRoom(backend, viewer, { name, members: [people[0]] });
  }
  await sendMessage(backend, people[0], viewer, 'w'.repeat(2000));
  await sendMessage(backend, people[0], viewer, 'مرحبا! هل نلتقي يوم الخميس؟');
  await sendMessage(backend, viewer, people[0], '木曜日に会いましょう 👩‍🔬👍🏽');
  await sendMessage(backend, people[1], viewer, 'مرحبا! هل نلتقي يوم الخميس؟');
  await sendMessage(backend, people[2], viewer, 'w'.repeat(2000));
  return viewer;
}

export async function captureExtremes({ openApp, backend }) {
  const app = await openApp();
  await app.signIn(await createExtremeData(backend));
  await app.captureState('extreme-search', 'Everyone');
  await searchFor(app, 'A zeppelin upholsterer');
  await app.captureState('extreme-results', 'people fit');
  await app.pressControl(/^María/);
  await app.captureState('extreme-person', 'Also in');
  await app.pressControl('Message');
  await app.fillField('Your message', 'A draft that runs over many lines. '.repeat(8));
  await app.captureState('extreme-chat', '木曜日');
  await app.openPath('/');
  await app.pressControl(/^Inbox/);
  await app.captureState('extreme-inbox', '森本');
  await app.pressControl('Settings');
  await app.captureState('extreme-settings', 'Edit your profile');
  await app.pressControl('Rooms');
  await app.captureState('extreme-rooms', 'Your rooms');
  await app.pressControl(/^The International.*members/);
  await app.captureState('extreme-room', 'Join code');
}
