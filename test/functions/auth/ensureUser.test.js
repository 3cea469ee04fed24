import { expectRefusal, setUpServer } from '../../support/server.js';
import { createUser } from '../../support/users.js';

const server = setUpServer();

test('creates an active user document at the first sign-in', async () => {
  const { uid } = await server.auth.createUser({ email: 'ana@example.com' });

  expect(await server.callFunction('ensureUser', { id: uid })).toEqual({ hasProfile: false });
  expect(await server.readDocument(`users/${uid}`)).toMatchObject({ status: 'active' });
});

test('reports the profile of a returning user', async () => {
  const user = await createUser(server);

  expect(await server.callFunction('ensureUser', user)).toEqual({ hasProfile: true });
});

test('creates nothing for the token of a deleted Auth account', async () => {
  await expectRefusal(
    server.callFunction('ensureUser', { id: 'deleted-user' }),
    'account_not_found',
  );

  expect(await server.readCollection('users')).toEqual([]);
});

test.each([
  ['suspended', 'account_suspended'],
  ['Suspended ', 'account_suspended'],
  ['deleting', 'account_deleting'],
])('refuses status %j with reason %s', async (status, reason) => {
  const user = await createUser(server, { status });

  await expectRefusal(server.callFunction('ensureUser', user), reason);
});
