import { createViewer } from './viewer.js';

export async function captureSettings({ openApp, backend }) {
  const viewer = await createViewer(backend);
  await backend.callFunction('blockUser', viewer, { userId: 'felix' });
  const app = await openApp('notifications=denied');
  await app.signIn(viewer);
  await app.pressControl('Settings');
  await app.captureState('settings', 'People can find you');
  await app.pressControl('Find me');
  await app.captureState('settings-find-me-off', 'hidden from search');
  await app.pressControl('Message notifications');
  await app.captureState('settings-notifications-denied', 'blocks notifications');

  await app.pressControl('Blocked people');
  await app.captureState('settings-blocked', 'Felix Brandt');
  await app.pressControl('Unblock Felix Brandt');
  await app.captureState('settings-blocked-empty', 'haven’t blocked anyone');
  await app.pressControl('Back');
  await app.pressControl('How matching works');
  await app.captureState('settings-how-matching-works', 'AI reads what you write');
  await app.pressControl('Back');
  await app.pressControl('Rules, privacy and contact');
  await app.captureState('settings-legal', 'Contact us');
  await app.pressControl('Community rules');
  await app.captureState('settings-rules', 'Have a reason');
  await app.pressControl('Back');
  await app.pressControl('Privacy notice');
  await app.captureState('settings-privacy', 'What we store');
}

export async function captureDeletion({ openApp, backend }) {
  const viewer = await createViewer(backend);
  const app = await openApp();
  await app.signIn(viewer);
  await app.pressControl('Settings');
  await app.pressControl('Delete account');
  await app.captureState('delete-unconfirmed', 'Type DELETE');
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.captureState('delete-confirmed', 'Type DELETE');
  await app.setOffline(true);
  await app.captureState('delete-offline', 'Connect to delete your account');
  await app.setOffline(false);
  await app.runWithFailedRequests(/deleteAccount/, async () => {
    await app.pressControl('Delete my account');
    await app.captureState('delete-failed', 'couldn’t reach');
  });

  await backend.updateDocument(`users/${viewer.id}`, { status: 'deleting' });
  await app.openPath('/');
  await app.captureState('delete-finish', 'Finish deleting');
  await app.runWithPausedRequests(/deleteAccount/, async () => {
    await app.pressControl('Finish deleting');
    await app.captureState('delete-deleting', 'Deleting your account');
  });
  await app.waitForText('Meet who fits');
}
