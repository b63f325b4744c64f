export { formatCsv, parseCsv } from './csv';
export { assertFileSize, createTextFile, decodeUtf8 } from './textFiles';
