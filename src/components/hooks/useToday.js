import { useState } from 'react';
import { getToday } from '../../domain';
import { useAppStateListener } from '../ui';

/** Today's ISO date as state, because React Compiler caches a getToday() call in a render. */
export default function useToday() {
  const [today, setToday] = useState(getToday);
  useAppStateListener(() => setToday(getToday()));
  return today;
}
