import { selectSettings, settingsChanged, settingsSlice } from '../SettingsSlice';
import { selectLoadStatus } from '../StorageSlice';
import { CREDENTIAL_KEY } from './passwordThunks';

// If the settings cannot be read, the secure store tells the device id and whether there is a
// password.
const DEVICE_ID_KEY = 'chalkbook.deviceId';

/** Resolves to the settings to use in place of unreadable ones. A secure-store error locks the app. */
export async function recoverSettings({ secureStore }) {
  return {
    ...settingsSlice.getInitialState(),
    deviceId: await secureStore.getItem(DEVICE_ID_KEY).catch(() => null),
    passwordEnabled: await secureStore.getItem(CREDENTIAL_KEY).then(Boolean, () => true),
  };
}

/** Gives the device an id, and brings the secure store into line for recoverSettings. */
export const finishLaunch =
  () =>
  async (dispatch, getState, { crypto, secureStore }) => {
    if (!selectSettings(getState()).deviceId) {
      dispatch(settingsChanged({ deviceId: crypto.createId() }));
    }
    if (selectLoadStatus(getState()) !== 'ready') return;

    const { deviceId, passwordEnabled } = selectSettings(getState());
    // A locked keychain rejects both calls, which the next launch repeats. On iOS a credential
    // outlives an uninstall.
    await Promise.allSettled([
      secureStore.setItem(DEVICE_ID_KEY, deviceId),
      !passwordEnabled && secureStore.removeItem(CREDENTIAL_KEY),
    ]);
  };
