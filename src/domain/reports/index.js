export * from './htmlPage';
export * from './marksCell';
export * from './reportCaptions';
export * from './reportEmail';
export * from './reportModel';
export * from './plainText';
