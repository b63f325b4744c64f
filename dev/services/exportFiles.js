import { assertFreeSpace } from './conditions';
import { assertFileName } from './deviceConstraints';

const exportsByUri = new Map();

/** `content` is text, or the bytes of a picture. Returns the export's uri. */
export function createExport(name, content) {
  assertFreeSpace();
  assertFileName(name);
  const uri = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
  exportsByUri.set(uri, { name, content, uri });
  return uri;
}

export function getExport(uri) {
  if (!exportsByUri.has(uri)) throw new Error(`No export has the uri "${uri}".`);
  return exportsByUri.get(uri);
}
