// Holds what the app has handed to the mail composer or the share sheet, for OutboxDialog to show.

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
 * `item` is `{ title, subject?, body?, files }`. As on a phone, this resolves when it is closed.
 */
export const showOutgoingItem = (item) =>
  new Promise((resolve) => {
    setOpenItem({
      ...item,
      onClose() {
        setOpenItem(null);
        resolve();
      },
    });
  });
