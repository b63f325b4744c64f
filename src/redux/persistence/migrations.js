import { createMigrate } from 'redux-persist';

export const STATE_VERSION = 1;

// { [version]: (state of the previous version) => state }
const MIGRATIONS = {};

const runMigrations = createMigrate(MIGRATIONS);

/** Rejects state from a newer release, which redux-persist would load and then overwrite. */
export async function migrateState(state, currentVersion) {
  const storedVersion = state?._persist.version ?? currentVersion;
  if (!Number.isInteger(storedVersion) || storedVersion > currentVersion) {
    throw new Error(
      `Stored state has version ${storedVersion}; expected at most ${currentVersion}.`,
    );
  }
  return runMigrations(state, currentVersion);
}
