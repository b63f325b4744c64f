import { isLive } from '../../src/domain';
import {
  applyMergePlan,
  listRestorePoints,
  pickSyncFile,
  readRestorePoint,
  restoreBackup,
  selectDataset,
  shareBackup,
} from '../../src/redux';

// A device is the `{ store, services }` of createSeededStore.

export const getDataset = (device) => selectDataset(device.store.getState());

export const listLiveDeviceRows = (device, tableName) =>
  getDataset(device)[tableName].filter(isLive);

/** Resolves to the text of the file that `shareThunk` hands to the share sheet. */
export async function exportFile(device, shareThunk = shareBackup()) {
  await device.store.dispatch(shareThunk);
  return device.services.calls.sharedFiles.at(-1).text;
}

export function previewFile(device, content) {
  device.services.behavior.pickedFile = { content };
  return device.store.dispatch(pickSyncFile());
}

/** `getChoices(plan)` gives the user's choices in the preview. Resolves to the plan. */
export async function mergeFile(device, content, getChoices) {
  const plan = await previewFile(device, content);
  if (!plan.isIdentical) {
    await device.store.dispatch(applyMergePlan(plan, { choices: getChoices?.(plan) }));
  }
  return plan;
}

export const mergeDevice = async (target, source, getChoices) =>
  mergeFile(target, await exportFile(source), getChoices);

export async function restoreLatestPoint({ store }) {
  const [point] = await store.dispatch(listRestorePoints());
  await store.dispatch(restoreBackup(await store.dispatch(readRestorePoint(point))));
}
