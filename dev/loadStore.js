import { createAppStore, selectLoadStatus } from '../src/redux';

/** Resolves to the app's store, without any screens, once its load has succeeded or failed. */
export function loadStore(services) {
  const store = createAppStore(services);
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      if (selectLoadStatus(store.getState()) === 'loading') return;
      unsubscribe();
      resolve(store);
    });
  });
}

/** Resolves to whether everything dispatched so far was stored. */
export const waitForWrites = (store) =>
  store.dispatch((_dispatch, _getState, { storageEngine }) => storageEngine.waitForWrites());
