// Checks the output of `npm run export -- --source-maps`.
import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';

const MAX_BUNDLE_BYTES = 6_500_000;

const readJson = async (filePath) => JSON.parse(await readFile(filePath, 'utf8'));
const { fileMetadata } = await readJson('dist/metadata.json');

for (const platform of ['ios', 'android']) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { size } = await stat(bundlePath);
  const { sources } = await readJson(`${bundlePath}.map`);

  assert.ok(sources.includes('/App.jsx'), 'source paths are not relative to the project root');
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|test|bench|functions\/src)\//.test(source)),
    [],
  );
  assert.ok(size <= MAX_BUNDLE_BYTES, `${bundlePath} has ${size} bytes, over ${MAX_BUNDLE_BYTES}`);
  console.log(`${platform}: ${size} bytes, no development or server code`);
}
