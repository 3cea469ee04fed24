import { getFunctionsUrl } from '../../../dev/emulatorAddresses.js';
import firebaseConfig from '../../../firebase.test.json' with { type: 'json' };
import { buildSignInEmail } from '../../../functions/src/auth/signInEmail.js';

import { createViewer } from './viewer.js';

export async function captureRooms({ openApp }) {
  const app = await openApp();
  await app.pressControl('Continue with Google');
  await app.pressControl(/^Dana Whitlock/);
  await app.pressControl('Rooms');
  await app.captureState('rooms-list', 'Archived');
  await app.pressControl('Join by code');
  await app.captureState('rooms-join', 'Ask the organiser');
  await app.fillField('Room code', 'K7MQ2X');
  await app.pressControl('Join room');
  await app.captureState('rooms-not-found', 'Room not found');
  await app.pressControl('Close');

  await app.pressControl(/^Design Week 2027, /);
  await app.captureState('room-member', 'Report room');
  await app.pressControl('Back');
  await app.pressControl(/^Spring Cohort, /);
  await app.captureState('room-archived', 'takes no new members');
  await app.pressControl('Back');
  await app.pressControl(/^Porto Makers, /);
  await app.captureState('room-creator', 'Join code');
  for (const [label, name, text] of [
    ['Enlarge the QR code', 'room-qr-code', 'Scan to join'],
    ['Get a new code', 'room-confirm-new-code', 'Replace the code'],
    ['Archive room', 'room-confirm-archive', 'Archive this room?'],
    ['Leave room', 'room-confirm-leave', 'Leave this room?'],
  ]) {
    await app.pressControl(label);
    await app.captureState(name, text);
    await app.pressControl('Close');
  }
  await app.pressControl('Back');
  await app.setOffline(true);
  await app.captureState('rooms-offline', 'Reconnect to join');
}

export async function captureFirstRoom({ openApp, backend }) {
  const app = await openApp();
  await app.openPath('/join/P4TN8R');
  await app.signIn(await createViewer(backend));
  await app.captureState('rooms-invite-link', 'You’re invited');
  await app.pressControl('Close');
  await app.pressControl('Rooms');
  await app.captureState('rooms-empty', 'No rooms yet');
  await app.pressControl('Create room');
  await app.fillField('Room name', 'Museum Night 2027');
  await app.captureState('rooms-create', 'Room name');
}

export async function captureWebPages({ openApp }) {
  const app = await openApp();
  await app.page.goto(`${getFunctionsUrl(firebaseConfig)}/invite/P4TN8R`);
  await app.captureState('web-invite-page', 'Open in Somewho');
  await app.page.setContent(buildSignInEmail('482193').html);
  await app.captureState('web-sign-in-email', '482193');
}
