// Usage: npm run screenshots -- [SCENARIO_NAME_PART...]
import { rm } from 'node:fs/promises';

import pMap from 'p-map';

import { seedDemoData } from '../../../dev/demo/seedDemoData.js';
import { runWithEmulators } from '../../../dev/emulators.js';
import { connectBackend } from '../../support/backend.js';
import { startMailServer } from '../../support/mailbox.js';
import { openAppWindow } from '../appWindow.js';
import { startPreview } from '../previewServer.js';

import * as accountScenarios from './account.js';
import { captureState, OUTPUT_DIRECTORY } from './captureState.js';
import * as chatScenarios from './chat.js';
import * as extremeScenarios from './extremes.js';
import * as onboardingScenarios from './onboarding.js';
import * as roomScenarios from './rooms.js';
import * as searchScenarios from './search.js';

const nameFilters = process.argv.slice(2);
const scenarios = [
  onboardingScenarios,
  searchScenarios,
  chatScenarios,
  roomScenarios,
  accountScenarios,
  extremeScenarios,
]
  .flatMap(Object.values)
  .filter(
    ({ name }) => nameFilters.length === 0 || nameFilters.some((part) => name.includes(part)),
  );

/** Returns the scenario's console errors, and its own error if it failed. */
async function runScenario(scenario, preview, backend) {
  const apps = [];
  async function openApp(options) {
    const app = await openAppWindow(preview, options);
    apps.push(app);
    return { ...app, captureState: (name, text) => captureState(app, name, text) };
  }

  const errors = [];
  try {
    await scenario({ openApp, backend });
  } catch (error) {
    errors.push(error.message);
    await apps.at(-1)?.page.screenshot({ path: `${OUTPUT_DIRECTORY}/failed-${scenario.name}.png` });
  }
  await Promise.all(apps.map(({ page }) => page.context().close()));
  errors.push(...apps.flatMap((app) => app.errors));
  console.log([`${scenario.name}: ${errors.length} errors`, ...new Set(errors)].join('\n  '));
  return errors;
}

async function runScenarios() {
  const backend = connectBackend();
  const [mailServer, preview] = await Promise.all([
    startMailServer(),
    startPreview(),
    seedDemoData(backend),
  ]);
  const errors = await pMap(scenarios, (scenario) => runScenario(scenario, preview, backend), {
    concurrency: 3,
  });
  mailServer.close();
  await Promise.all([preview.close(), backend.firestore.terminate()]);
  return errors.flat();
}

if (nameFilters.length === 0) {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
}
const allErrors = await runWithEmulators(
  { configPath: 'firebase.test.json', env: { TEST_MATCHER: 'dev' } },
  runScenarios,
);
process.exitCode = allErrors.length > 0 ? 1 : 0;
