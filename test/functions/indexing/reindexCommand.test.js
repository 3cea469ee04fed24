import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { startOpenAiServer } from '../../fakes/openAiServer.js';
import { setUpServer } from '../../support/server.js';
import { createUser } from '../../support/users.js';

const server = setUpServer();
let provider;

beforeEach(async () => {
  provider = await startOpenAiServer();
});
afterEach(() => provider.close());

// process.env holds the emulator's address.
function runReindex(...args) {
  return promisify(execFile)(process.execPath, ['functions/reindex.js', ...args], {
    env: { ...process.env, ...provider.environment },
  });
}

test('indexes the profiles of the named project', async () => {
  const user = await createUser(server);

  await runReindex(server.firestore.projectId);

  expect(await server.readDocument(`profiles/${user.id}`)).toMatchObject({
    index_state: 'indexed',
  });
});

test('exits with code 1 when a profile fails', async () => {
  await createUser(server);
  provider.handleEmbeddings = (body, response) => response.sendStatus(500);

  await expect(runReindex(server.firestore.projectId)).rejects.toMatchObject({
    code: 1,
    stdout: 'Profiles indexed: 0. Profiles failed: 1.\n',
  });
});

test('prints its usage without a project id', async () => {
  await expect(runReindex()).rejects.toThrow('Usage: npm run reindex -- PROJECT_ID');
});
