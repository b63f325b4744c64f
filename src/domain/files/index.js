export { exceedsLineCount, formatCsv, parseCsv } from './csv';
export { assertTextSize, createTextFile, decodeUtf8, exceedsSize } from './textFiles';
