import { UserFacingError } from '../../domain';
import { lockoutCleared, passwordRejected, selectLockoutEndsAt } from '../LockoutSlice';
import { selectSettings, settingsChanged } from '../SettingsSlice';

// One entry, "<salt>:<hash>", so that the two can never be out of step.
export const CREDENTIAL_KEY = 'chalkbook.password';

async function buildCredential(crypto, salt, password) {
  return `${salt}:${await crypto.hashSha256(salt + password.normalize('NFC'))}`;
}

/**
 * Resolves to the stored credential. Only a definite null turns the password off: a secure-store
 * error, such as a locked keychain, throws instead.
 */
export const loadCredential =
  () =>
  async (dispatch, _getState, { secureStore }) => {
    const credential = await secureStore.getItem(CREDENTIAL_KEY).catch(() => {
      throw new UserFacingError('password.unavailable');
    });
    if (credential === null) {
      console.warn(
        `passwordEnabled is true but secure storage has no "${CREDENTIAL_KEY}" entry; disabling it.`,
      );
      dispatch(settingsChanged({ passwordEnabled: false }));
      dispatch(lockoutCleared());
    }
    return credential;
  };

/** Throws a UserFacingError unless `password` is correct and no lockout is active. */
export const verifyPassword =
  (password) =>
  async (dispatch, getState, { crypto, storageEngine }) => {
    if (selectLockoutEndsAt(getState()) !== null) throw new UserFacingError('password.incorrect');
    const credential = await dispatch(loadCredential());
    if (credential === null) return;

    const [salt] = credential.split(':');
    if ((await buildCredential(crypto, salt, password)) !== credential) {
      dispatch(passwordRejected(Date.now()));
      // The attempt is stored before its result is shown, so a force-quit cannot erase it.
      await storageEngine.waitForWrites();
      throw new UserFacingError('password.incorrect');
    }
    dispatch(lockoutCleared());
  };

/** Android ignores a failed write, so the entry is read back. */
async function tryStoreCredential(secureStore, credential) {
  try {
    await secureStore.setItem(CREDENTIAL_KEY, credential);
    return (await secureStore.getItem(CREDENTIAL_KEY)) === credential;
  } catch {
    return false;
  }
}

export const setPassword =
  (password) =>
  async (dispatch, getState, { crypto, secureStore, storageEngine }) => {
    const credential = await buildCredential(crypto, crypto.createId(), password);
    if (!(await tryStoreCredential(secureStore, credential))) {
      throw new UserFacingError('password.notStored');
    }
    if (selectSettings(getState()).passwordEnabled) return;

    dispatch(settingsChanged({ passwordEnabled: true }));
    if (!(await storageEngine.waitForWrites())) {
      dispatch(settingsChanged({ passwordEnabled: false }));
      throw new UserFacingError('password.notStored');
    }
  };

export const disablePassword =
  () =>
  async (dispatch, _getState, { secureStore }) => {
    dispatch(settingsChanged({ passwordEnabled: false }));
    // The lock follows passwordEnabled alone, so an entry that cannot be removed has no effect.
    await secureStore.removeItem(CREDENTIAL_KEY).catch(() => {});
  };
