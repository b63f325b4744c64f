export * from './cascades';
export * from './customLists';
export * from './importSession';
export * from './opponents';
export * from './rosterTree';
export * from './rowChanges';
export * from './search';
export * from './validation';
