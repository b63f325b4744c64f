import { restoreBackup } from '../../src/redux';
import { loadStore } from '../loadStore';
import { buildSampleSeason } from './buildSampleSeason';

/** Writes the sample season to `services.storage`, through the same code as Restore. */
export async function storeSampleSeason(services) {
  const store = await loadStore(services);
  const dataset = buildSampleSeason({ now: Date.now(), createId: services.crypto.createId });
  await store.dispatch(restoreBackup({ dataset }));
}
