import { createContext, useContext } from 'react';

export const DisplayContext = createContext(null);

/** Returns `{ tables, t, locale }`: everything needed to turn ids and dates into text. */
export default function useDisplay() {
  return useContext(DisplayContext);
}
