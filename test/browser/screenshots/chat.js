import messages from '../../../dev/demo/messages.json' with { type: 'json' };
import { fillRateLimit } from '../../support/rateLimits.js';
import { addMessageHistory, sendMessage } from '../../support/scenarios.js';
import { createUser } from '../../support/users.js';

import { createViewer, LISTENER_REQUESTS, searchFor } from './viewer.js';

async function createViewerWithInbox(backend) {
  const viewer = await createViewer(backend);
  const deletedUser = await createUser(backend);
  await sendMessage(backend, deletedUser, viewer);
  await backend.callFunction('deleteAccount', deletedUser);
  const findUser = (id) => (id === 'dana' ? viewer : { id });
  for (const { senderId, recipientId, body } of messages) {
    await sendMessage(backend, findUser(senderId), findUser(recipientId), body);
  }
  return viewer;
}

async function sendText(app, text) {
  await app.fillField('Your message', text);
  await app.pressControl('Send');
}

export async function captureChat({ openApp, backend }) {
  const viewer = await createViewerWithInbox(backend);
  const app = await openApp();
  await app.signIn(viewer);
  await app.pressControl(/^Inbox, \d unread/);
  await app.captureState('inbox-unread-and-deleted', 'Deleted user');
  await app.pressControl(/^Deleted user/);
  await app.captureState('chat-deleted-user', 'This account was deleted');
  await app.pressControl('Back');
  await app.pressControl(/^Inês Carvalho, /);
  await app.captureState('chat-history', 'too many signs');
  await app.pressControl('View profile of Inês Carvalho');
  await app.captureState('person-without-reason', 'Type designer');
  await app.pressControl('Back');

  await app.pressControl(/^They wrote: Thursday/, { delay: 1000 });
  await app.captureState('chat-message-menu', 'This message');
  await app.pressControl('Report');
  await app.pressControl('Spam');
  await app.captureState('report-form', 'Report this message');
  await app.fillField('Note (optional)', 'Sent the same advert three times.');
  await app.pressControl('Close');
  await app.captureState('report-discard', 'Discard what you wrote?');
  await app.pressControl('Keep editing');
  await app.runWithFailedRequests(/fileReport/, async () => {
    await app.pressControl('Submit report');
    await app.captureState('report-failed', 'couldn’t reach');
  });
  await app.runWithPausedRequests(/fileReport/, async () => {
    await app.pressControl('Try again');
    await app.captureState('report-sending', 'Submit report');
  });
  await app.captureState('report-thanks', "Thanks, we'll review");
  await app.pressControl('Done');

  await app.setOffline(true);
  await sendText(app, 'Perfect, see you then');
  await app.captureState('chat-pending', 'Pending');
  await app.pressControl(/^You wrote: Perfect/, { delay: 1000 });
  await app.captureState('chat-pending-menu', 'Stop sending');
  await app.pressControl('Close');
  await app.pressControl('Back');
  await app.captureState('inbox-offline', 'New messages arrive');
  await app.pressControl('Settings');
  await app.pressControl('Sign out');
  await app.captureState('settings-unsent-warning', 'unsent message');
  await app.pressControl('Stay signed in');

  await fillRateLimit(backend, 'message', viewer.id);
  await app.setOffline(false);
  await app.pressControl(/^Inbox/);
  await app.pressControl(/^Inês Carvalho, /);
  await app.waitForText('too many signs');
  await app.captureState('chat-limit', 'messages an hour');
  await backend.callFunction('blockUser', { id: 'ines' }, { userId: viewer.id });
  await app.pressControl('Retry');
  await app.captureState('chat-failed', 'can’t receive messages');
  await app.pressControl('Discard');
  await app.captureState('chat-composer-disabled', 'You can’t send messages');
}

export async function captureNewChat({ openApp, backend }) {
  const app = await openApp();
  await app.signIn(await createViewer(backend));
  await app.pressControl('Inbox');
  await app.captureState('inbox-empty', 'No conversations yet');
  await app.pressControl('Start a search');
  await searchFor(app, 'Someone who has restored a sailboat');
  await app.pressControl(/^Jonas Lindqvist/);
  await app.pressControl('Message');
  await app.captureState('chat-new', 'Say hello to Jonas');
  await sendText(app, 'Hi Jonas! Could I ask about your boat?');
  await app.waitForText(/^\d+:\d\d$/);
  await app.openPath('/');
  await app.pressControl('Inbox');
  await app.captureState('inbox-list', 'You: Hi Jonas');
}

export async function captureListenerOutage({ openApp, backend }) {
  const viewer = await createViewer(backend);
  const { conversationId } = await sendMessage(backend, { id: 'mei' }, viewer);
  await addMessageHistory(backend, conversationId, viewer, 40);
  const app = await openApp();
  await app.signIn(viewer);
  await app.pressControl(/^Inbox/);
  await app.pressControl(/^Mei Tanaka/);
  await app.waitForText('Earlier 29');

  await app.runWithFailedRequests(LISTENER_REQUESTS, async () => {
    const scrollToOldest = () =>
      app.page.getByLabel('Messages', { exact: true }).evaluate((list) => list.scroll(0, 1e5));
    await scrollToOldest();
    await app.waitForText('Loading earlier messages');
    await scrollToOldest();
    await app.captureState('chat-older-page', 'Loading earlier messages');

    await app.openPath('/');
    await app.pressControl(/^Inbox/);
    await app.pressControl(/^Mei Tanaka/);
    await app.captureState('chat-loading', 'Mei Tanaka');
    await app.captureState('chat-error', 'Messages didn’t load');

    for (const name of ['inbox', 'rooms']) {
      await app.page.evaluate(
        (key) => localStorage.removeItem(key),
        `somewho/${viewer.id}/${name}`,
      );
    }
    await app.openPath('/');
    await app.pressControl('Rooms');
    await app.captureState('rooms-loading', 'Join by code');
    await app.pressControl('Inbox');
    await app.captureState('inbox-loading', 'Inbox');
    await app.captureState('inbox-error', 'Your inbox didn’t load');
  });
}
