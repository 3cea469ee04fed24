import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import * as format from '../../utils/format';
import { hangRequest, rejectRequest } from '../support/faults';
import {
  expectNoText,
  expectText,
  fillField,
  findControl,
  openChat,
  pressControl,
  searchFor,
  sendText,
} from '../support/phone/actions';
import { createConversation, createDesigner, readMessageBodies } from '../support/phone/people';
import { backend, fillRateLimit, interceptNextCall, startAppAs } from '../support/phone/phone';
import { addMessageHistory, sendMessage } from '../support/scenarios';

jest.mock('expo-clipboard');

let ana;
let ben;
let conversationId;
let phone;

beforeEach(async () => {
  ({ ana, ben, conversationId } = await createConversation());
  phone = await startAppAs(ben);
  await openChat(ana);
  await findControl('They wrote: Hello');
});

const expectStoredMessages = (bodies) =>
  waitFor(async () => expect(await readMessageBodies(conversationId)).toEqual(bodies));
const setRecipientStatus = (status) => backend.updateDocument(`users/${ana.id}`, { status });

function getShownMessages() {
  const bubbles = screen.getAllByLabelText(/ wrote: /);
  return bubbles.map(({ props }) => props.accessibilityLabel.split(': ')[1]).reverse();
}

test('sends messages queued offline in order, with one added during the flush', async () => {
  await phone.setOnline(false);
  for (const text of ['1', '2', '3']) {
    await sendText(text);
  }

  await phone.setOnline(true);
  await sendText('4');

  await expectStoredMessages(['Hello', '1', '2', '3', '4']);
  expect(getShownMessages()).toEqual(['Hello', '1', '2', '3', '4']);
});

test('stores one message when the reply is lost and the app restarts', async () => {
  interceptNextCall('sendMessage', (sendRequest) => sendRequest().then(hangRequest));
  await sendText('Once');
  await expectStoredMessages(['Hello', 'Once']);

  await phone.restartApp();
  await openChat(ana);
  await sendText('Next');

  await expectStoredMessages(['Hello', 'Once', 'Next']);
});

test('keeps a message pending and retries on Wi-Fi without internet', async () => {
  interceptNextCall('sendMessage', rejectRequest);

  await sendText('Retried');

  await expectText('Pending');
  await expectStoredMessages(['Hello', 'Retried']);
});

test('does not send a pending message after "Stop sending"', async () => {
  await phone.setOnline(false);
  await sendText('Mistake');
  fireEvent(await findControl('You wrote: Mistake'), 'longPress');

  await pressControl('Stop sending');
  await expectNoText('Mistake');
  await phone.setOnline(true);
  await sendText('Next');

  await expectStoredMessages(['Hello', 'Next']);
});

test('says when to retry a message past the hourly limit', async () => {
  await fillRateLimit(backend, 'message', ben.id);

  await sendText('One more');

  await expectText(/^Not sent\. You can send 60 messages an hour\. Try again after \d+.\d\d/);
});

describe('a refused message', () => {
  beforeEach(async () => {
    await setRecipientStatus('suspended');
    await sendText('Refused');
    await expectText('Not sent. This person can’t receive messages.');
    await setRecipientStatus('active');
  });

  test('does not block the next one', async () => {
    await sendText('Next');

    await expectStoredMessages(['Hello', 'Next']);
  });

  test('is sent by Retry', async () => {
    await pressControl('Retry');

    await expectStoredMessages(['Hello', 'Refused']);
  });

  test('is removed by Discard', async () => {
    await pressControl('Discard');

    await expectNoText('Refused');
  });
});

test('keeps a draft across a restart', async () => {
  await fillField('Your message', 'Half a thought');

  await phone.restartApp();
  await openChat(ana);

  expect(await findControl('Your message')).toHaveDisplayValue('Half a thought');
});

test('does not send 2,001 characters, and says why', async () => {
  await fillField('Your message', 'a'.repeat(2001));

  await expectText('1 character over the limit of 2,000.');
  expect(await findControl('Send')).toBeDisabled();
});

// The oldest row starts a day, so each of its renders calls formatDay.
describe('the render count of a message row', () => {
  const spyOnRenders = () => jest.spyOn(format, 'formatDay').mockClear();

  test('rises when a message arrives', async () => {
    const formatDay = spyOnRenders();

    await sendMessage(backend, ana, ben, 'Again');

    await waitFor(() => expect(formatDay).toHaveBeenCalled());
  });

  test('does not rise with a keystroke', () => {
    const formatDay = spyOnRenders();

    fireEvent.changeText(screen.getByLabelText('Your message'), 'a');

    expect(formatDay).not.toHaveBeenCalled();
  });
});

test('loads older messages at the end of the list', async () => {
  await addMessageHistory(backend, conversationId, ana, 40);
  const countRows = () => screen.getByLabelText('Messages').props.data.length;
  await waitFor(() => expect(countRows()).toBe(30));

  fireEvent(await findControl('Messages'), 'endReached');

  await waitFor(() => expect(countRows()).toBe(41));
});

test('copies a message through its accessibility action', async () => {
  fireEvent(await findControl('They wrote: Hello'), 'accessibilityAction');

  await pressControl('Copy');

  await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith('Hello'));
});

describe('after the other person blocks the user', () => {
  beforeEach(async () => {
    await backend.callFunction('blockUser', ana, { userId: ben.id });
    await expectText('You can’t send messages in this conversation.');
  });

  test('removes the composer', () => {
    expect(screen.queryByLabelText('Your message')).not.toBeOnTheScreen();
  });

  test('keeps the history', () => {
    expect(getShownMessages()).toEqual(['Hello']);
  });
});

test('leaves a message that arrives in the background unread', async () => {
  await waitFor(async () =>
    expect(await backend.readDocument(`read_markers/${conversationId}_${ben.id}`)).toBeDefined(),
  );
  phone.emitEvent('foreground', false);

  await sendMessage(backend, ana, ben, 'Are you there?');
  await findControl('They wrote: Are you there?');
  await pressControl('Back');

  expect(await findControl('Inbox, 1 unread')).toBeOnTheScreen();
});

test('shows the reply to a first message sent from Person', async () => {
  const designer = await createDesigner();
  await pressControl('Back');
  await pressControl('Search');
  await searchFor(designer.query);
  await pressControl(/^Inês\./);
  await pressControl('Message');
  await sendText('Hi');
  await expectNoText('Pending');

  await sendMessage(backend, designer, ben, 'Olá');

  await waitFor(() => expect(getShownMessages()).toEqual(['Hi', 'Olá']));
});
