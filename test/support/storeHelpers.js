import { loadStore, waitForWrites } from '../../dev/loadStore';
import { isLive } from '../../src/domain';
import { restoreBackup, selectDataset } from '../../src/redux';
import { createFakeServices } from './fakeServices';
import { createFakeStorage } from './fakeStorage';

export { waitForWrites };

/** Resolves to a loaded store whose storage holds `dataset`, or a fresh install without one. */
export async function createSeededStore(dataset, services = createFakeServices()) {
  const store = await loadStore(services);
  if (dataset) await store.dispatch(restoreBackup({ dataset }));
  await waitForWrites(store);
  return { store, services };
}

/** Resolves to the dataset that a relaunch would load. */
export const loadStoredDataset = async (services) =>
  selectDataset((await loadStore(services)).getState());

export const loadStoredValues = async (services) =>
  (await loadStoredDataset(services)).scores.filter(isLive).map((score) => score.value);

/** New services with a copy of the storage, as after a kill. */
export const copyStoredServices = ({ storage }) =>
  createFakeServices(createFakeStorage(storage.listEntries()));

/** Overwrites the stored document `name` with text that is not JSON. */
export async function damageDocument({ storage }, name) {
  const key = (await storage.getAllKeys()).find((candidate) =>
    candidate.startsWith(`chalkbook/main/${name}`),
  );
  await storage.setItem(key, '{"cut');
}

/** The services of a device that holds what a `device-*.json` fixture recorded. */
export function createFixtureServices({ storage, secureStore, documents }) {
  const services = createFakeServices(createFakeStorage(Object.entries(storage)));
  for (const [key, text] of Object.entries(secureStore)) services.secureStore.values.set(key, text);
  for (const [name, text] of Object.entries(documents)) services.files.documents.set(name, text);
  return services;
}
