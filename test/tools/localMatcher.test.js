import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

// The encoder runs in a process of its own, because it registers process-wide error listeners.
const RANK_SCRIPT = `
  import { createLocalMatcher } from './dev/matcher/localMatcher.js';
  const { people } = await createLocalMatcher().rankCandidates(JSON.parse(process.argv[1]));
  console.log(JSON.stringify(people.map(({ reason }) => reason)));`;

async function getReasons(query, texts) {
  const candidates = texts.map((answer, id) => ({ id, answers: [{ answer }] }));
  const { stdout } = await promisify(execFile)(process.execPath, [
    '--input-type=module',
    '--eval',
    RANK_SCRIPT,
    JSON.stringify({ query, candidates }),
  ]);
  return JSON.parse(stdout);
}

test('matches by meaning', async () => {
  const reasons = await getReasons('someone who is a drummer', [
    'I play drums in a band.',
    'I file tax returns.',
  ]);

  expect(reasons).toEqual(['“I play drums in a band.”', '']);
});

test('quotes only the most similar sentence', async () => {
  const reasons = await getReasons('someone who is a drummer', [
    'I live in Cork. I play drums in a band.',
  ]);

  expect(reasons).toEqual(['“I play drums in a band.”']);
});

test('honours "but not"', async () => {
  const reasons = await getReasons('a designer, but not in Lisbon', [
    'Designer in Lisbon.',
    'Designer in Porto.',
  ]);

  expect(reasons).toEqual(['', '“Designer in Porto.”']);
});
