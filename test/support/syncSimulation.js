import { createRandom } from '../../dev/sample/random';
import { DEFAULT_MERGE_CHOICES } from '../../src/domain';
import { shareMeetFile } from '../../src/redux';
import { buildMeetDataset } from './buildDataset';
import { createFakeServices } from './fakeServices';
import { createSeededStore } from './storeHelpers';
import { USER_ACTIONS } from './syncActions';
import {
  exportFile,
  getDataset,
  listLiveDeviceRows,
  mergeDevice,
  mergeFile,
  previewFile,
  restoreLatestPoint,
} from './syncDevices';

const STEP_COUNT = 50;
const SYNC_SHARE = 0.25;
const SKEWED_CLOCK_OFFSETS_MS = [0, -3600300, 7200600];

// Two devices share a roster, and the third entered the same one separately.
const ID_PREFIXES = ['m-', 'm-', 'c-'];

function createDevice(idPrefix, getRandomFraction) {
  const services = createFakeServices();
  services.crypto.createId = () => getRandomFraction().toString(36).slice(2);
  const dataset = buildMeetDataset(
    { 'Ann Lee': [], 'Bea Lee': [] },
    { idPrefix, gymnasts: { 'Bea Lee': { team: 'JV' } } },
  );
  return createSeededStore(dataset, services);
}

/**
 * Runs a random history on three devices, and then passes a file along all of them and back. With
 * `isChaotic`, clocks are skewed, and users also go back to restore points and overrule previews.
 *
 * Resolves to the final `datasets`, each user action as `edits` (`{ before, after }`), and each of
 * the `merges` (`{ local, file, plan, result, repeatedPlan }`). It needs Jest's fake timers.
 */
export async function runHistory(seed, { isChaotic }) {
  const getRandomFraction = createRandom(seed);
  const pickItem = (items) => items[Math.floor(getRandomFraction() * items.length)];
  const pickIds = (items) => items.filter(() => getRandomFraction() < 0.5).map(({ id }) => id);
  let now = 1800000000000;
  jest.setSystemTime(now);
  const devices = [];
  for (const idPrefix of ID_PREFIXES) devices.push(await createDevice(idPrefix, getRandomFraction));
  const files = [];
  const edits = [];
  const merges = [];

  const pickChoices = ({ removals, conflicts, namesakes }) => ({
    ...DEFAULT_MERGE_CHOICES,
    keptRemovalIds: pickIds(removals),
    conflictSides: Object.fromEntries(
      conflicts.map(({ id }) => [id, pickItem(['local', 'incoming'])]),
    ),
    joinedNamesakeIds: pickIds(namesakes),
  });

  /** Merges a new backup or meet file of any device, or a stale one. */
  async function syncDevice(device) {
    const source = pickItem(devices);
    const meet = pickItem([undefined, undefined, ...listLiveDeviceRows(source, 'meets')]);
    files.push(await exportFile(source, meet && shareMeetFile(meet.id)));
    const file = pickItem([files.at(-1), files.at(-1), pickItem(files)]);
    const local = getDataset(device);
    const plan = await mergeFile(device, file, isChaotic ? pickChoices : undefined);
    merges.push({
      local,
      file,
      plan,
      result: getDataset(device),
      repeatedPlan: await previewFile(device, file),
    });
    if (isChaotic && getRandomFraction() < 0.1) await restoreLatestPoint(device);
  }

  function performAction(device) {
    const before = getDataset(device);
    // The last rows only, so that built-in items do not crowd out custom ones.
    const pickRow = (tableName) => pickItem(listLiveDeviceRows(device, tableName).slice(-3));
    pickItem([...Object.values(USER_ACTIONS), USER_ACTIONS.enterScore, USER_ACTIONS.editRow])({
      store: device.store,
      pickItem,
      pickRow,
    });
    edits.push({ before, after: getDataset(device) });
  }

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const device = pickItem(devices);
    now += 1000;
    jest.setSystemTime(now + (isChaotic ? SKEWED_CLOCK_OFFSETS_MS[devices.indexOf(device)] : 0));
    if (getRandomFraction() < SYNC_SHARE) await syncDevice(device);
    else performAction(device);
  }

  const [first, second, third] = devices;
  for (const [target, source] of [
    [second, first],
    [third, second],
    [first, third],
    [second, third],
  ]) {
    await mergeDevice(target, source);
  }
  return { seed, datasets: devices.map(getDataset), edits, merges };
}
