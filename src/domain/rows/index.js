export * from './builtIns';
export * from './fieldTimes';
export * from './meetIndex';
export * from './rowBlocks';
export * from './rowEdits';
export * from './rows';
export * from './data';
