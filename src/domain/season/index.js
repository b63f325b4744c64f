export * from './following';
export * from './progress';
