import { assertNonEmptyPairs, assertStringValue } from '../../dev/services/deviceConstraints';

const ANDROID_LIMITS = { maxReadableBytes: 2 * 1024 * 1024, capacityBytes: 6 * 1024 * 1024 };

/**
 * An in-memory AsyncStorage with the weaknesses of both platforms: a value over 2 MiB is written
 * but cannot be read, the capacity is limited, values pass through UTF-8, and multiSet is not
 * atomic. Tests inject failures through `faults`.
 */
export function createFakeStorage(
  entries = [],
  { maxReadableBytes, capacityBytes } = ANDROID_LIMITS,
) {
  const buffersByKey = new Map();
  const faults = { readError: false, diskFull: false, readDelayMs: 0, writesUntilKill: Infinity };
  const writtenKeys = [];
  let byteCount = 0;

  function replaceValue(key, buffer) {
    byteCount += (buffer?.length ?? 0) - (buffersByKey.get(key)?.length ?? 0);
    if (buffer) buffersByKey.set(key, buffer);
    else buffersByKey.delete(key);
  }

  function assertProcessAlive() {
    if (faults.writesUntilKill <= 0) throw new Error('The process was killed.');
    faults.writesUntilKill -= 1;
  }

  function writeValue(key, value) {
    assertStringValue(key, value);
    assertProcessAlive();
    const buffer = Buffer.from(value);
    if (faults.diskFull || byteCount + buffer.length > capacityBytes) {
      throw new Error('SQLITE_FULL');
    }
    replaceValue(key, buffer);
    writtenKeys.push(key);
  }

  const writePairs = async (pairs) => pairs.forEach(([key, value]) => writeValue(key, value));

  async function multiGet(keys) {
    if (faults.readDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, faults.readDelayMs));
    }
    if (faults.readError) throw new Error('SQLITE_IOERR');
    return keys.map((key) => {
      const buffer = buffersByKey.get(key);
      if (buffer?.length > maxReadableBytes) {
        throw new Error('Row too big to fit into CursorWindow');
      }
      return [key, buffer?.toString() ?? null];
    });
  }

  for (const [key, value] of entries) replaceValue(key, Buffer.from(value));

  return {
    getItem: async (key) => (await multiGet([key]))[0][1] || null,
    setItem: async (key, value) => writeValue(key, value),
    multiGet,
    multiSet(pairs) {
      assertNonEmptyPairs(pairs);
      return writePairs(pairs);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        assertProcessAlive();
        replaceValue(key, null);
      }
    },
    getAllKeys: async () => [...buffersByKey.keys()],

    faults,
    writtenKeys,
    getByteCount: () => byteCount,
    listEntries: () => [...buffersByKey].map(([key, buffer]) => [key, buffer.toString()]),
  };
}
