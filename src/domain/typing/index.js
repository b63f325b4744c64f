export * from './calculator';
export * from './drafts';
export * from './eventSections';
export * from './fieldState';
export * from './highScores';
export * from './scoreMoves';
export * from './scoringOrder';
