import { createContext, useContext } from 'react';

export const I18nContext = createContext(null);

/** Returns `{ t, locale }`, which changes only with the language. */
export default function useI18n() {
  return useContext(I18nContext);
}
