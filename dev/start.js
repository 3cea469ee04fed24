// Starts the emulators, seeds the demo data and runs Expo with this script's arguments.
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { execa } from 'execa';

import { reindexProfiles } from '../functions/src/indexing/reindexProfiles.js';

import { seedDemoData } from './demo/seedDemoData.js';
import { runWithEmulators } from './emulators.js';
import { createDevDependencies, DATA_DIRECTORY, OUTPUT_PREFIX } from './serverDependencies.js';

const EXPORT_DIRECTORY = path.join(DATA_DIRECTORY, 'emulators');

function printRelevantLine(line) {
  if (line.includes(OUTPUT_PREFIX) || /"severity":"(WARNING|ERROR)"/.test(line)) {
    console.log(line.replace(/^>\s*/, ''));
  }
}

async function printRoomCodes(firestore) {
  for (const code of (await firestore.collection('room_codes').get()).docs) {
    const room = await firestore.collection('rooms').doc(code.get('room_id')).get();
    console.log(`${OUTPUT_PREFIX} Room code ${code.id}: ${room.get('name')}`);
  }
}

async function runApp() {
  const dependencies = createDevDependencies();
  await seedDemoData(dependencies);
  // Covers a change of Matcher, and a save that the previous run had not indexed yet.
  await reindexProfiles(dependencies);
  await printRoomCodes(dependencies.firestore);
  await dependencies.firestore.terminate();
  console.log(`${OUTPUT_PREFIX} Sign in with any email address. Its code appears here.`);

  const { exitCode } = await execa('expo', ['start', 'dev', ...process.argv.slice(2)], {
    stdio: 'inherit',
    preferLocal: true,
    reject: false,
  });
  console.log('Saving the emulator data…');
  return exitCode;
}

mkdirSync(EXPORT_DIRECTORY, { recursive: true });
console.log('Starting the Firebase emulators…');
process.exitCode = await runWithEmulators(
  {
    configPath: 'firebase.dev.json',
    flags: ['--import', EXPORT_DIRECTORY, '--export-on-exit'],
    onLine: printRelevantLine,
  },
  runApp,
);
