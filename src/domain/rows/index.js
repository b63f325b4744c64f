export * from './builtIns';
export * from './names';
export * from './ordering';
export * from './rows';
export * from './schema';
export * from './scoreIndex';
export * from './versions';
