// Holds what the app has handed to a system sheet, such as the mail composer, for OutboxDialog.

let openItem = null;
const listeners = new Set();

function setOpenItem(item) {
  openItem = item;
  listeners.forEach((listener) => listener());
}

export const getOpenItem = () => openItem;

export function subscribeToOutbox(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/**
 * `item` is `{ title, subject?, body?, html?, files?, confirmLabel? }`. As on a phone, this rejects
 * while another item is open. It resolves on close, to whether the confirm button was pressed.
 */
export async function showOutgoingItem(item) {
  if (openItem) throw new Error(`"${openItem.title}" is still open.`);
  const isConfirmed = await new Promise((onClose) => setOpenItem({ files: [], ...item, onClose }));
  setOpenItem(null);
  return isConfirmed;
}
