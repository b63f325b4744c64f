import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { persistReducer, persistStore } from 'redux-persist';
import { buildObject, ENTITY_TABLE_NAMES } from '../domain';
import { draftsSlice } from './DraftsSlice';
import { lockoutSlice } from './LockoutSlice';
import { noticeSlice } from './NoticeSlice';
import { migrateState, STATE_VERSION } from './persistence/migrations';
import { PERSISTED_SLICE_NAMES } from './persistence/stateCodec';
import { createStorageEngine } from './persistence/storageEngine';
import { scoresSlice } from './ScoresSlice';
import { settingsSlice } from './SettingsSlice';
import { selectLoadStatus, storageSlice, writeFailed, writeSucceeded } from './StorageSlice';
import { createTableSlice } from './TableSlice';
import { ensureDeviceId } from './thunks/settingsThunks';

const rootReducer = combineSlices(
  buildObject(ENTITY_TABLE_NAMES, (tableName) => createTableSlice(tableName).reducer),
  scoresSlice,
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
  const storageEngine = createStorageEngine(services.storage, {
    isWritable: () => selectLoadStatus(store.getState()) === 'ready',
    onSuccess: () => store.dispatch(writeSucceeded()),
    onFailure: () => store.dispatch(writeFailed()),
  });
  const persistConfig = {
    key: 'root',
    version: STATE_VERSION,
    migrate: migrateState,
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
        thunk: { extraArgument: { ...services, storageEngine } },
        // Both development checks traverse every score on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  flushOnChange(
    store,
    persistStore(store, null, () => store.dispatch(ensureDeviceId())),
  );
  return store;
}
