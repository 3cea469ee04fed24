import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { readAppConfig } from '../../services/config.js';

const EXAMPLE_VARIABLES = parseEnv(readFileSync('.env.example', 'utf8'));

afterEach(() => jest.restoreAllMocks());

test('.env.example is a complete configuration', () => {
  jest.replaceProperty(process, 'env', EXAMPLE_VARIABLES);

  expect(readAppConfig().firebase.projectId).toBe('example-project');
});

test.each(Object.keys(EXAMPLE_VARIABLES))('readAppConfig names a missing %s', (name) => {
  jest.replaceProperty(process, 'env', { ...EXAMPLE_VARIABLES, [name]: '' });

  expect(readAppConfig).toThrow(`${name} is not set`);
});
