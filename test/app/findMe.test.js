import { expectText, findControl, openSetting } from '../support/phone/actions';
import { backend, startAppAs } from '../support/phone/phone';
import { createUser } from '../support/users';

test('can be turned back on', async () => {
  const user = await createUser(backend, { findMe: false });
  await startAppAs(user);

  await openSetting('Find me');

  await expectText('People can find you in search.');
  expect(await backend.readDocument(`profiles/${user.id}`)).toMatchObject({ find_me: true });
});

test('stays on when the change cannot reach the server', async () => {
  const phone = await startAppAs(await createUser(backend));
  await phone.setOnline(false);

  await openSetting('Find me');

  await expectText(/You’re offline/);
  expect(await findControl('Find me')).toBeChecked();
});
