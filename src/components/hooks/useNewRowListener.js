import { useEffect, useEffectEvent, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectNewestRow } from '../../redux';

/** Calls `listener` with each row added to `tableName` while the component is mounted. */
export default function useNewRowListener(tableName, listener) {
  const newestRow = useSelector((state) => selectNewestRow(state, tableName));
  const newestId = newestRow?.id;
  const [initialId] = useState(newestId);
  const notifyListener = useEffectEvent(() => listener(newestRow));

  useEffect(() => {
    if (newestId && newestId !== initialId) notifyListener();
  }, [newestId, initialId]);
}
