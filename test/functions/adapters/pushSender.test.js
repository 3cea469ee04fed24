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

beforeEach(async () => {
  pushServer = await startPushServer();
});
afterEach(() => pushServer.close());

function sendPush(platform) {
  const pushSender = createPushSender({ ...pushServer.clients, iosBundleId: 'app.somewho' });
  return pushSender.send({ token: 'abc123', platform, conversationId: 'chat' });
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

test('sends APNs the conversation id in the top-level body', async () => {
  await sendPush('ios');

  expect(pushServer.requests).toMatchObject([
    {
      url: '/3/device/abc123',
      headers: { 'apns-topic': 'app.somewho', 'apns-push-type': 'alert' },
      body: { aps: { alert: ALERT }, body: { conversationId: 'chat' } },
    },
  ]);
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
