import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export function findControl(label) {
  return screen.findByLabelText(label);
}

export async function pressControl(label) {
  await waitFor(() => expect(screen.getByLabelText(label)).toBeEnabled());
  fireEvent.press(screen.getByLabelText(label));
}

export async function fillField(label, text) {
  fireEvent.changeText(await findControl(label), text);
}

export async function expectText(text) {
  expect((await screen.findAllByText(text)).length).toBeGreaterThan(0);
}

export function expectNoText(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function searchFor(query) {
  await fillField('Describe the person', query);
  await pressControl('Find people');
}

export async function openChat({ displayName }) {
  await pressControl(/^Inbox/);
  await pressControl(new RegExp(`^${displayName}, `));
}

export async function sendText(text) {
  await fillField('Your message', text);
  await pressControl('Send');
}

export async function openSetting(label) {
  await pressControl('Settings');
  await pressControl(label);
}

export async function joinByCode(code) {
  await pressControl('Rooms');
  await pressControl('Join by code');
  await fillField('Room code', code);
  await pressControl('Join room');
}

export async function confirmDeletion() {
  await fillField('Type DELETE to confirm', 'DELETE');
  await pressControl('Delete my account');
}
