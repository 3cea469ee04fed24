import { rejectRequest } from '../support/faults';
import {
  confirmDeletion,
  expectText,
  fillField,
  findControl,
  openSetting,
  pressControl,
} from '../support/phone/actions';
import { backend, startAppAs } from '../support/phone/phone';
import { createUser } from '../support/users';

let user;

beforeEach(async () => {
  user = await createUser(backend);
});

async function expectAccountDeleted() {
  await findControl('Continue with email');
  expect(await backend.readDocument(`users/${user.id}`)).toBeUndefined();
}

test('is disabled until DELETE is typed', async () => {
  await startAppAs(user);
  await openSetting('Delete account');

  await fillField('Type DELETE to confirm', 'DELET');

  expect(await findControl('Delete my account')).toBeDisabled();
});

test('is refused offline', async () => {
  const phone = await startAppAs(user);
  await phone.setOnline(false);
  await openSetting('Delete account');

  await fillField('Type DELETE to confirm', 'DELETE');

  await expectText('Connect to delete your account');
  expect(await findControl('Delete my account')).toBeDisabled();
});

test('can be finished after an interruption and a restart', async () => {
  const phone = await startAppAs(user);
  await backend.updateDocument(`users/${user.id}`, { status: 'deleting' });
  await phone.restartApp();

  await pressControl('Finish deleting');

  await expectAccountDeleted();
});

describe('with an Apple account', () => {
  let revokeAppleToken;

  beforeEach(async () => {
    await backend.auth.updateUser(user.id, {
      providerToLink: { providerId: 'apple.com', uid: user.id },
    });
    ({ revokeAppleToken } = (await startAppAs(user)).credentials);
    await openSetting('Delete account');
  });

  test('revokes the token', async () => {
    await confirmDeletion();

    await expectAccountDeleted();
    expect(revokeAppleToken).toHaveBeenCalled();
  });

  test('proceeds when the revocation fails', async () => {
    revokeAppleToken.mockImplementation(rejectRequest);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await confirmDeletion();

    await expectAccountDeleted();
  });

  test('stops when the user cancels the Apple dialog', async () => {
    revokeAppleToken.mockResolvedValue({ isCancelled: true });

    await confirmDeletion();

    await expectText('Confirm with Apple to delete your account.');
    expect(await backend.readDocument(`users/${user.id}`)).toMatchObject({ status: 'active' });
  });
});
