export * from './following';
export * from './gymnastResults';
export * from './progress';
export * from './seasonFiles';
export * from './seasons';
export * from './seasonTable';
export * from './targets';
export * from './teamSeason';
