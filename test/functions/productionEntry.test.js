import { execFile } from 'node:child_process';
import { cp, mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseEnv, promisify } from 'node:util';

import functionsPackage from '../../functions/package.json';
import { readServerConfig, VARIABLE_NAMES } from '../../functions/src/config.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { generateApnsKey } from '../fakes/pushServer.js';

const ENVIRONMENT = {
  AI_API_KEY: 'key',
  AI_BASE_URL: 'http://127.0.0.1/v1',
  AI_EMBEDDING_MODEL: 'embedding',
  AI_RERANK_MODEL: 'rerank',
  APNS_KEY: generateApnsKey(),
  APNS_KEY_ID: 'KEY',
  APNS_TEAM_ID: 'TEAM',
  DEPLOY_REGION: 'europe-west1',
  IOS_BUNDLE_ID: 'app.somewho',
  MAIL_FROM: 'hello@somewho.example',
  SIGN_IN_CODE_KEY: 'k'.repeat(32),
  SMTP_HOST: '127.0.0.1',
  SMTP_PASSWORD: 'password',
  SMTP_USER: 'user',
};
const CALL_SIGNED_OUT =
  'await (async () => entry.search.run({}))().catch((error) => error.message)';
let deployDirectory;

// A deploy uploads functions/ alone and installs only the packages that it declares.
beforeAll(async () => {
  deployDirectory = await mkdtemp(path.join(tmpdir(), 'somewho-deploy-'));
  await cp('functions', deployDirectory, { recursive: true });
  for (const name of Object.keys(functionsPackage.dependencies)) {
    const linkPath = path.join(deployDirectory, 'node_modules', name);
    await mkdir(path.dirname(linkPath), { recursive: true });
    await symlink(path.resolve('node_modules', name), linkPath, 'junction');
  }
});
afterAll(() => rm(deployDirectory, { recursive: true }));

async function evaluateInDeploy(expression, environment) {
  const script = `const entry = await import('./index.js'); console.log(JSON.stringify(${expression}));`;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--input-type=module', '--eval', script],
    {
      cwd: deployDirectory,
      env: {
        FIREBASE_CONFIG: '{"projectId":"demo-deploy"}',
        METADATA_SERVER_DETECTION: 'none',
        ...environment,
      },
    },
  );
  return JSON.parse(stdout);
}

test('exports every function, with no configuration present', async () => {
  expect(await evaluateInDeploy('Object.keys(entry)')).toEqual(
    Object.keys(createFunctions({})).sort(),
  );
});

test('sets memory, a timeout and an instance cap on every function', async () => {
  for (const endpoint of await evaluateInDeploy(
    'Object.values(entry).map((value) => value.__endpoint)',
  )) {
    expect(endpoint).toMatchObject({
      availableMemoryMb: expect.any(Number),
      timeoutSeconds: expect.any(Number),
      maxInstances: expect.any(Number),
    });
  }
});

test('builds the adapters and reaches a handler when fully configured', async () => {
  expect(await evaluateInDeploy(CALL_SIGNED_OUT, ENVIRONMENT)).toBe('request has no ID token');
});

test('fails at start-up with the name of a missing variable', async () => {
  expect(await evaluateInDeploy(CALL_SIGNED_OUT, { ...ENVIRONMENT, SMTP_HOST: '' })).toContain(
    'SMTP_HOST: is not set',
  );
});

test.each(Object.keys(ENVIRONMENT))('readServerConfig requires %s', (name) => {
  expect(() => readServerConfig({ ...ENVIRONMENT, [name]: ' ' })).toThrow(`${name}: is not set`);
});

test.each([
  ['APNS_KEY', 'AuthKey_ABC123.p8'],
  ['AI_BASE_URL', 'api.openai.com/v1'],
  ['AI_SIMILARITY_FLOOR', '0,35'],
  ['SIGN_IN_CODE_KEY', 'short'],
])('readServerConfig names %s when it is %j', (name, value) => {
  expect(() => readServerConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name}: `);
});

test('functions/.env.example sets no empty value, which a deploy would accept', async () => {
  const variables = parseEnv(await readFile('functions/.env.example', 'utf8'));

  expect(Object.values(variables)).not.toContain('');
});

test('functions/.env.example lists every variable', async () => {
  const example = await readFile('functions/.env.example', 'utf8');

  expect(VARIABLE_NAMES.filter((name) => !example.includes(name))).toEqual([]);
});
