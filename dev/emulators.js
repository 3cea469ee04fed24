import { createWriteStream, mkdirSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { stripVTControlCharacters } from 'node:util';

import { execa } from 'execa';

import { PROJECT_ID } from './emulatorAddresses.js';

const LOG_DIRECTORY = '.cache/logs';

/**
 * Runs `task` while the Firebase emulators of `configPath` are up, and returns its result.
 * `onLine` receives each line of their output, which also goes to a log file.
 */
export async function runWithEmulators(options, task) {
  const { configPath, names = 'auth,firestore,functions', flags = [], env, onLine } = options;
  const emulators = execa(
    'firebase',
    ['emulators:start', '--config', configPath, '--project', PROJECT_ID, '--only', names, ...flags],
    {
      all: true,
      buffer: false,
      reject: false,
      stdin: 'ignore',
      // Outside this process group, the CLI gets one SIGINT. A second one would skip the export.
      detached: true,
      env: {
        // Each concurrent request starts a 140 MB worker process.
        FUNCTIONS_EMULATOR_PARALLEL: '4',
        FUNCTIONS_DISCOVERY_TIMEOUT: '60',
        METADATA_SERVER_DETECTION: 'none',
        ...env,
      },
    },
  );

  async function stopEmulators() {
    if (!emulators.killed) {
      emulators.kill('SIGINT');
    }
    await emulators;
  }
  process.once('exit', stopEmulators);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => stopEmulators().then(() => process.exit(130)));
  }

  try {
    await waitUntilReady(emulators, `${LOG_DIRECTORY}/${configPath}.log`, onLine);
    return await task();
  } finally {
    await stopEmulators();
  }
}

function waitUntilReady(emulators, logPath, onLine) {
  mkdirSync(LOG_DIRECTORY, { recursive: true });
  emulators.all.pipe(createWriteStream(logPath));

  return new Promise((resolve, reject) => {
    const rejectStart = (cause) =>
      reject(new Error(`The Firebase emulators did not start: ${cause}\nFull output: ${logPath}`));
    createInterface({ input: emulators.all }).on('line', (rawLine) => {
      const line = stripVTControlCharacters(rawLine);
      onLine?.(line);
      if (line.includes('All emulators ready')) {
        resolve();
      } else if (/^Error: |Failed to load function/.test(line)) {
        rejectStart(line);
      }
    });
    emulators.then(({ shortMessage }) =>
      rejectStart(`${shortMessage}\nThe README lists the prerequisites.`),
    );
  });
}
