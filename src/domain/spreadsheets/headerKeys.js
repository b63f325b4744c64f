import { foldText } from '../text';
import { listTranslations } from '../translations';

/** The form in which headers are compared: without case, accents, spaces or punctuation. */
export const toHeaderKey = (text) =>
  foldText(text.normalize('NFKC')).replace(/[^\p{L}\p{N}#]/gu, '');

export const listHeaderKeys = (translationKey) => listTranslations(translationKey).map(toHeaderKey);
