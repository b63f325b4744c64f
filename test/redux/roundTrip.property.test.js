import { assert, asyncProperty } from 'fast-check';
import { indexDataset, readBackup } from '../../src/domain';
import { replaceData } from '../../src/redux/thunks/replaceData';
import { datasetArbitrary } from '../support/arbitraries';
import { toBackupText } from '../support/buildDataset';
import { createSeededStore, loadStoredDataset } from '../support/storeHelpers';

const checkDatasets = (checkDataset) =>
  assert(asyncProperty(datasetArbitrary, checkDataset), { numRuns: 40 });

test('every field of every table survives storage', () =>
  checkDatasets(async (dataset) => {
    const { store, services } = await createSeededStore();

    await store.dispatch(replaceData({ data: indexDataset(dataset), reason: 'restore' }));

    expect(await loadStoredDataset(services)).toStrictEqual(dataset);
  }));

test('every field of every table survives the backup file', () =>
  checkDatasets(async (dataset) => {
    expect(readBackup(toBackupText(dataset)).dataset).toStrictEqual(dataset);
  }));
