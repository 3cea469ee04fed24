import { createPushSender } from '../../../functions/src/adapters/pushSender.js';
import { startPushServer } from '../../fakes/pushServer.js';

const ALERT = { title: 'Somewho', body: 'You have a new message' };
const FCM_UNREGISTERED = {
  error: {
    details: [
      { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode: 'UNREGISTERED' },
    ],
  },
};
let pushServer;
let pushSender;

beforeEach(async () => {
  pushServer = await startPushServer();
  pushSender = createPushSender(pushServer.senderOptions);
});
afterEach(() => pushServer.close());

function sendPush(platform) {
  return pushSender.sendNotification({ token: 'abc123', platform, conversationId: 'chat' });
}

test('sends FCM the conversation id as JSON in data.body', async () => {
  await sendPush('android');

  expect(pushServer.requests).toMatchObject([
    {
      body: {
        message: {
          token: 'abc123',
          notification: ALERT,
          data: { body: '{"conversationId":"chat"}' },
        },
      },
    },
  ]);
});

test('tags an FCM message by conversation, for the foreground and the background', async () => {
  await sendPush('android');

  expect(pushServer.requests[0].body.message).toMatchObject({
    data: { tag: 'chat' },
    android: { notification: { tag: 'chat' } },
  });
});

test('sends APNs the conversation id in the top-level body', async () => {
  await sendPush('ios');

  expect(pushServer.requests.at(-1)).toMatchObject({
    url: '/3/device/abc123',
    headers: { 'apns-topic': 'app.somewho', 'apns-push-type': 'alert' },
    body: { aps: { alert: ALERT }, body: { conversationId: 'chat' } },
  });
});

test.each([
  ['stops answering', (session) => pushServer.stalledSessions.push(session)],
  ['is reset', (session) => session.destroy()],
])('delivers over a new APNs connection when the open one %s', async (_, breakSession) => {
  await sendPush('ios');
  breakSession(pushServer.sessions.at(-1));

  await pushSender.sendNotification({ token: 'def456', platform: 'ios', conversationId: 'chat' });

  expect(pushServer.requests.at(-1).url).toBe('/3/device/def456');
});

test.each([
  ['android', { status: 404, body: FCM_UNREGISTERED }],
  ['ios', { status: 410, body: { reason: 'Unregistered' } }],
])('reports an expired %s token', async (platform, reply) => {
  pushServer.reply = reply;

  expect(await sendPush(platform)).toEqual({ isTokenExpired: true });
});

test.each([
  ['android', { error: { status: 'PERMISSION_DENIED' } }, 'messaging/mismatched-credential'],
  ['ios', { reason: 'InvalidProviderToken' }, 'InvalidProviderToken'],
])('rejects with the error code when %s credentials are refused', async (platform, body, code) => {
  pushServer.reply = { status: 403, body };

  await expect(sendPush(platform)).rejects.toMatchObject({ code });
});
