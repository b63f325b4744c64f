import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useAsyncAction } from '../hooks';

/**
 * Returns an async action that dispatches `readFile`. `preview` holds the thunk's result until
 * the user confirms or discards it.
 */
export default function useFilePreview(readFile) {
  const dispatch = useDispatch();
  const [preview, setPreview] = useState(null);
  const action = useAsyncAction(async (...args) => setPreview(await dispatch(readFile(...args))));
  return { ...action, preview, discardPreview: () => setPreview(null) };
}
