export const CONDITION_LABELS = {
  noMailApp: 'No mail app',
  offline: 'Offline',
  diskFull: 'Disk full',
};

// Each simulated condition is a query parameter ("?diskFull"), so it survives a reload and can be
// set at phone width, where there is no panel.

export const hasQueryFlag = (name) => new URLSearchParams(window.location.search).has(name);

export function setQueryFlag(name, isSet) {
  const url = new URL(window.location.href);
  if (isSet) url.searchParams.set(name, '');
  else url.searchParams.delete(name);
  window.history.replaceState(null, '', url);
}

export function assertFreeSpace() {
  if (hasQueryFlag('diskFull')) throw new Error('ENOSPC: the diskFull condition is set.');
}
