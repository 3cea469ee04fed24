import { assert, literal, type } from 'superstruct';

import { ENTRY_FORMATS, FORMAT_VERSION } from './formats';

const KEY_PREFIX = 'somewho/';

const getStorageKey = (userId, name) => `${KEY_PREFIX}${userId}/${name}`;

export function writeEntry(storage, userId, name, data) {
  const text = JSON.stringify({ version: FORMAT_VERSION, data });
  return storage.setItem(getStorageKey(userId, name), text);
}

/** Returns the account's entries by name. An absent or corrupt entry is undefined. */
export async function readEntries(storage, userId) {
  const names = Object.keys(ENTRY_FORMATS);
  const values = await Promise.all(names.map((name) => readEntry(storage, userId, name)));
  return Object.fromEntries(names.map((name, index) => [name, values[index]]));
}

/** Removes the entries of every account. */
export async function clearEntries(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}

async function readEntry(storage, userId, name) {
  try {
    const text = await storage.getItem(getStorageKey(userId, name));
    if (text === null) {
      return undefined;
    }
    const entry = JSON.parse(text);
    assert(entry, type({ version: literal(FORMAT_VERSION), data: ENTRY_FORMATS[name] }));
    return entry.data;
  } catch (error) {
    console.warn(`Stored entry "${name}" is unreadable and is ignored: ${error.name}`);
    return undefined;
  }
}
