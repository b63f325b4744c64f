// The arguments that the device libraries reject. The browser stand-ins and the fakes share these.

export function assertNonEmptyPairs(pairs) {
  if (pairs.length === 0) throw new Error('multiSet requires at least one key-value pair.');
}

export function assertStringValue(key, value) {
  if (typeof value !== 'string') throw new Error(`The value of key "${key}" is not a string.`);
}

export function assertSecureStoreKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Illegal character in secure store key "${key}".`);
}

export function assertFileName(name) {
  if (/[[\]|/]/.test(name)) throw new Error(`Illegal character in file name "${name}".`);
}
