import { createContext, useContext } from 'react';

export const DisplayContext = createContext(null);

/**
 * Returns `{ tables, t, locale }`: everything needed to turn ids and dates into text. `tables`
 * omits gymnasts and meets, so that editing one does not re-render the whole app.
 */
export default function useDisplay() {
  return useContext(DisplayContext);
}
