import { restoreBackup, settingsChanged } from '../../src/redux';
import { loadStore, waitForWrites } from '../loadStore';
import { buildSampleSeason } from './buildSampleSeason';
import { FOLLOWED_GYMNAST } from './sampleMeets';

/** Writes the sample season to `services.storage`, through the same code as Restore. */
export async function storeSampleSeason(services) {
  const store = await loadStore(services);
  const dataset = buildSampleSeason({ now: Date.now(), createId: services.crypto.createId });
  await store.dispatch(restoreBackup({ dataset }));
  const { id } = dataset.gymnasts.find(({ lastName }) => lastName === FOLLOWED_GYMNAST.lastName);
  store.dispatch(settingsChanged({ followChoices: { [id]: true }, progressGymnastId: id }));
  await waitForWrites(store);
}
