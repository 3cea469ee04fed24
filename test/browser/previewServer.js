import { exec } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import express from 'express';
import { chromium } from 'playwright-core';
import which from 'which';

const BUNDLE_DIRECTORY = path.resolve('dev/dist');

/** Bundles the dev entry for the browser, serves it on loopback and starts Chromium. */
export async function startPreview() {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium'));
  await promisify(exec)('expo export --platform web --dev --no-minify', {
    cwd: 'dev',
    env: { ...process.env, NODE_ENV: 'development' },
  });

  const server = express()
    .use(express.static(BUNDLE_DIRECTORY))
    .use((request, response) => response.sendFile('index.html', { root: BUNDLE_DIRECTORY }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await chromium.launch({
    executablePath,
    args: [
      '--font-render-hinting=none',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });

  return {
    browser,
    url: `http://127.0.0.1:${server.address().port}`,
    async close() {
      await browser.close();
      server.close();
    },
  };
}
