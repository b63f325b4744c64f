import { useState } from 'react';

/**
 * The picked gymnasts. They stay picked after a message, so that a second format needs no picking.
 * The next gymnast ticked then replaces them, or one family's child would go to the next family.
 */
export default function useGymnastSelection(initialIds) {
  const [{ ids, isSent }, setSelection] = useState({ ids: initialIds, isSent: false });

  /** `listedIds` are the gymnasts that the list's filters show. */
  function changeIds(nextIds, listedIds = []) {
    const currentIds = new Set(ids);
    const addedIds = nextIds.filter((id) => !currentIds.has(id));
    if (isSent && addedIds.length > 0) {
      // Only "Select all" adds several at once.
      setSelection({ ids: addedIds.length > 1 ? listedIds : addedIds, isSent: false });
    } else setSelection({ ids: nextIds, isSent: isSent && nextIds.length > 0 });
  }

  const markSent = () => setSelection((selection) => ({ ...selection, isSent: true }));

  return { ids, isSent, changeIds, markSent };
}
