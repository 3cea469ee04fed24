import { readEntries } from '../../caching/accountStorage';
import { createMemoryStorage } from '../fakes/fakeDevice';

import version1Entries from './storedFormat.v1.json';

const storage = createMemoryStorage(
  Object.fromEntries(
    Object.entries(version1Entries).map(([name, data]) => [
      `somewho/ana/${name}`,
      JSON.stringify({ version: 1, data }),
    ]),
  ),
);

test('opens every entry of format version 1 whole', async () => {
  expect(await readEntries(storage, 'ana')).toEqual(version1Entries);
});

test('reads nothing of another account', async () => {
  expect(await readEntries(storage, 'ben')).toEqual({});
});
