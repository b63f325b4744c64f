export { exceedsLineCount, formatCsv, parseCsv } from './csv';
export {
  assertTextSize,
  buildFileName,
  createTextFile,
  decodeUtf8,
  exceedsSize,
} from './textFiles';
