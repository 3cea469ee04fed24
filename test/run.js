// Runs Jest, with this script's arguments, while the test emulators are up.
import { rm } from 'node:fs/promises';

import { execa } from 'execa';

import { runWithEmulators } from '../dev/emulators.js';

import { startMailServer } from './support/mailbox.js';
import { TEST_CACHE_DIRECTORY } from './support/settings.js';

await rm(TEST_CACHE_DIRECTORY, { recursive: true, force: true });
const mailServer = await startMailServer();
const { exitCode } = await runWithEmulators({ configPath: 'firebase.test.json' }, () =>
  execa('jest', process.argv.slice(2), { stdio: 'inherit', preferLocal: true, reject: false }),
);
mailServer.close();
process.exitCode = exitCode ?? 1;
