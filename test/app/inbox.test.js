import { waitFor } from '@testing-library/react-native';

import * as requests from '../../api/requests';
import { rejectRequest } from '../support/faults';
import {
  expectNoText,
  expectText,
  findControl,
  openChat,
  pressControl,
  sendText,
} from '../support/phone/actions';
import { createConversation } from '../support/phone/people';
import { backend, startAppAs } from '../support/phone/phone';
import { sendMessage } from '../support/scenarios';

const getRealTime = Date.now;
let ana;
let ben;
let conversationId;
let phone;

beforeEach(async () => {
  ({ ana, ben, conversationId } = await createConversation());
  phone = await startAppAs(ben);
  await pressControl('Inbox, 1 unread');
});
afterEach(() => {
  Date.now = getRealTime;
});

test.each([-5, 5])(
  'the unread mark clears and returns with the clock %d minutes off',
  async (minutes) => {
    Date.now = () => getRealTime() + minutes * 60_000;
    await openChat(ana);
    await findControl('They wrote: Hello');
    await pressControl('Back');
    await findControl('Inbox');

    await sendMessage(backend, ana, ben, 'Again');

    expect(await findControl(/^Ana, unread, Again/)).toBeOnTheScreen();
  },
);

test('writes the read marker again after a failed write', async () => {
  const commitWrite = jest.spyOn(requests, 'commitWrite').mockImplementationOnce(rejectRequest);

  await openChat(ana);

  await waitFor(async () =>
    expect(await backend.readDocument(`read_markers/${conversationId}_${ben.id}`)).toBeDefined(),
  );
  expect(commitWrite.mock.calls.length).toBeGreaterThan(1);
});

test('opens from storage after an offline restart', async () => {
  await phone.setOnline(false);

  await phone.restartApp();

  await pressControl('Inbox, 1 unread');
  await expectText('Hello');
});

test.each([
  ['blocked', () => backend.callFunction('blockUser', ben, { userId: ana.id })],
  ['deleted', () => backend.callFunction('deleteAccount', ana)],
])('shows no badge or preview once the sender is %s', async (_, removeSender) => {
  await removeSender();

  await findControl('Inbox');
  await expectNoText('Hello');
});

test('drops a deleted person from storage, with messages queued for them', async () => {
  await openChat(ana);
  await phone.setOnline(false);
  await sendText('Too late');
  await backend.callFunction('deleteAccount', ana);

  await phone.setOnline(true);

  await waitFor(() => expect(phone.readStorage()).not.toMatch(new RegExp(`${ana.id}|Hello`)));
});

test('shows a changed display name', async () => {
  await backend.updateDocument(`profiles/${ana.id}`, { display_name: 'Ana Silva' });

  await expectText('Ana Silva');
});
