import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import {
  expectNoText,
  expectText,
  fillField,
  findControl,
  joinByCode,
  pressControl,
} from '../support/phone/actions';
import { backend, createPhone, startAppAs } from '../support/phone/phone';
import { signInWithEmail } from '../support/phone/signIn';
import { createRoom } from '../support/scenarios';
import { createEmail, createUsers } from '../support/users';

jest.mock('expo-clipboard');

let creator;
let member;
let code;

beforeEach(async () => {
  [creator, member] = await createUsers(backend, 2);
  ({ code } = await createRoom(backend, creator));
});

async function openRoom() {
  await pressControl('Rooms');
  await pressControl(/^Porto Makers, /);
}

test('creating a room opens it with its code', async () => {
  await startAppAs(member);
  await pressControl('Rooms');
  await pressControl('Create room');
  await fillField('Room name', 'Museum Night');

  await pressControl('Create and get the code');

  expect(await findControl(/^Join code( \w){6}$/)).toBeOnTheScreen();
});

test('a pasted invite link joins the room', async () => {
  await startAppAs(member);

  await joinByCode(`https://functions.example/invite/${code}`);

  await expectText('2 members');
});

test('leaving the room that is the search scope returns the scope to Everyone', async () => {
  await createRoom(backend, member, { name: 'Other room' });
  await startAppAs(member);
  await joinByCode(code);
  await pressControl('Search this room');
  await screen.findByRole('radio', { name: 'Porto Makers', checked: true });

  await openRoom();
  await pressControl('Leave room');
  await pressControl('Leave');

  await pressControl('Search');
  expect(await findControl('Everyone')).toBeChecked();
});

test('an invite link opened while signed out fills the join sheet after the first Save', async () => {
  const email = createEmail();
  const phone = createPhone();
  await phone.startApp();
  phone.emitEvent('link', `somewho://join/${code}`);

  await signInWithEmail(email);
  await fillField('Display name', 'Dana');
  await pressControl('Save');
  await pressControl('Agree and save');

  expect(await findControl('Room code')).toHaveDisplayValue(code);
});

describe('the creator', () => {
  let phone;

  beforeEach(async () => {
    phone = await startAppAs(creator);
    await openRoom();
    await expectText(code);
  });

  test('copies the code', async () => {
    await pressControl('Copy code');

    await waitFor(() => expect(setStringAsync).toHaveBeenCalledWith(code));
  });

  test('shares the invite link', async () => {
    await pressControl('Share invite');

    expect(phone.device.shareText).toHaveBeenCalledWith(expect.stringContaining(`/invite/${code}`));
  });

  test('replaces the code', async () => {
    await pressControl('Get a new code');
    await pressControl('Replace the code');

    await expectNoText(code);
    expect(await findControl(/^Join code /)).toBeOnTheScreen();
  });

  test('archives the room', async () => {
    await pressControl('Archive room');
    await pressControl('Archive');

    await expectText(/takes no new members/);
  });
});
