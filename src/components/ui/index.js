export * from './controls';
export * from './dialogs';
export * from './fields';
export * from './hooks';
export * from './icons';
export * from './layout';
export * from './lists';
export * from './text';
