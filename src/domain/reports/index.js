export * from './reportCaptions';
export * from './reportEmail';
export * from './reportModel';
export * from './plainText';
