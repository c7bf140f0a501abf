import { nanoid } from '@reduxjs/toolkit';

const FORMAT_VERSION = 1;
const CORRUPT_KEY_PREFIX = 'corrupt/';

// The app handles input between batches.
const READ_BATCH_SIZE = 32;

export function encodeValue(data) {
  return JSON.stringify({ version: FORMAT_VERSION, data });
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

async function quarantineValue(keyValueStore, key, text) {
  await keyValueStore.setItem(`${CORRUPT_KEY_PREFIX}${key}.${nanoid(6)}`, text);
  await keyValueStore.removeItem(key);
}

/**
 * Returns `readValues(keys, isValidData)`, which resolves to a Map of data by key. It moves a corrupt value to a key
 * of its own and calls `onCorruptValue(key)`. It rejects on an I/O error, and on a value of a newer format.
 */
export function createValueReader(keyValueStore, { onCorruptValue }) {
  return async function readValues(keys, isValidData) {
    const dataByKey = new Map();
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      for (const [key, text] of await keyValueStore.multiGet(keys.slice(start, start + READ_BATCH_SIZE))) {
        if (text === null) continue;
        const { version, data } = parseJson(text) ?? {};
        if (version > FORMAT_VERSION) throw new Error(`read key=${key}: unsupported version=${version}`);
        if (version === FORMAT_VERSION && data && isValidData(data)) {
          dataByKey.set(key, data);
        } else {
          await quarantineValue(keyValueStore, key, text);
          onCorruptValue(key);
        }
      }
    }
    return dataByKey;
  };
}

/** Returns those of `keys` that hold the list items or partitions of the slice or table `name`. */
export function filterChildKeys(keys, name) {
  return keys.filter((key) => key.startsWith(`${name}/`));
}

/** Returns those of `keys` that hold a corrupt value of one of the slices or tables in `names`. */
export function filterCorruptKeys(keys, names) {
  return keys.filter((key) => names.some((name) => key.startsWith(CORRUPT_KEY_PREFIX + name)));
}
