import { createContext, useContext } from 'react';

export const IsPreloadedContext = createContext(false);

/** True while the screen is mounted for a press that may still be cancelled. */
export default function useIsPreloaded() {
  return useContext(IsPreloadedContext);
}
