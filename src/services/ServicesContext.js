import { createContext, useContext } from 'react';

/*
 * The app reaches the device only through the `services` prop of <App>. Components read it with
 * useServices(), and thunks receive it as their third argument. `async` marks a returned promise.
 *
 *   appInfo         { version, helpUrl }
 *   storage         AsyncStorage's getItem, setItem, multiGet, multiSet, multiRemove, getAllKeys
 *   secureStore     async getItem(key) → text or null; async setItem(key, text);
 *                   async removeItem(key)
 *   crypto          createId() → UUID; async hashSha256(text) → hex digest
 *   files           async writeExport(name, text) → uri of a temporary file to attach or share;
 *                   async writeDocument(name, text), readDocument(name) → bytes and
 *                   deleteDocument(name) for files that the app keeps
 *   documentPicker  async pickFile() → { size, async readBytes() }, or null if cancelled
 *   mail            async isAvailable(); async composeMessage({ subject, body, attachments })
 *   sharing         async shareFile(uri, mimeType); async shareText(text)
 *   links           async isReachable(url); async openUrl(url)
 *   localization    getLanguageTags() → ['es-MX', 'en-US']
 *   splashScreen    hide()
 *   DatePicker      a component with the props { value, locale, onChange(date), onClose() }
 */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
