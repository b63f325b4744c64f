import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { draftsSlice } from './DraftsSlice';
import { lockoutSlice } from './LockoutSlice';
import { meetIndexSlice } from './MeetIndexSlice';
import { noticeSlice } from './NoticeSlice';
import { createRestorePointStore } from './persistence/restorePointStore';
import { createStorageEngine, PERSISTED_SLICE_NAMES } from './persistence/storageEngine';
import { settingsSlice } from './SettingsSlice';
import { selectLoadStatus, storageSlice, writeFailed, writeSucceeded } from './StorageSlice';
import { tablesSlice } from './TablesSlice';
import { finishLaunch, recoverSettings } from './thunks/launchThunks';

const rootReducer = combineSlices(
  tablesSlice,
  meetIndexSlice,
  settingsSlice,
  lockoutSlice,
  draftsSlice,
  noticeSlice,
  storageSlice,
);

/**
 * redux-persist writes on a timer, and Android suspends timers while the app is in the background.
 */
function flushOnChange(store, persistor) {
  let flushedState = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    if (PERSISTED_SLICE_NAMES.every((name) => state[name] === flushedState[name])) return;
    flushedState = state;
    persistor.flush();
  });
}

/** Creates a store and starts loading it. selectLoadStatus reports the outcome. */
export function createAppStore(services) {
  const storageEngine = createStorageEngine(services, {
    isWritable: () => selectLoadStatus(store.getState()) === 'ready',
    onDamage: async (state, damage) => ({
      ...state,
      settings: state.settings ?? (await recoverSettings(services)),
      storage: { damage },
    }),
    onSuccess: () => store.dispatch(writeSucceeded()),
    onFailure: () => store.dispatch(writeFailed()),
  });
  const persistConfig = {
    key: 'root',

    whitelist: PERSISTED_SLICE_NAMES,
    storage: storageEngine,
    serialize: false,
    deserialize: false,
    // The default treats a load that takes over five seconds as failed.
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: {
          extraArgument: {
            ...services,
            storageEngine,
            restorePoints: createRestorePointStore(services, storageEngine),
          },
        },
        // Both development checks traverse every score on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  flushOnChange(
    store,
    persistStore(store, null, () => store.dispatch(finishLaunch())),
  );
  return store;
}
