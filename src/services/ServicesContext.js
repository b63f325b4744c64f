import { createContext, useContext } from 'react';

/*
 * The app reaches the device only through the `services` prop of <App>. Components read it with
 * useServices(), and thunks receive it as their third argument. `async` marks a returned promise.
 *
 *   appInfo         { version, helpUrl }
 *   storage         AsyncStorage's getItem, setItem, multiGet, multiSet, multiRemove, getAllKeys.
 *                   multiSet([]) throws, and getItem reads an empty string as null
 *   secureStore     async getItem(key) → text or null; async setItem(key, text);
 *                   async removeItem(key)
 *   crypto          createId() → UUID; async hashSha256(text) → hex digest
 *   files           async writeExport(name, text) → uri of an export, a temporary file to attach or
 *                   share;
 *                   async writeDocument(name, text), readDocument(name) → text,
 *                   deleteDocument(name) and listDocuments() → names, for files that the app keeps.
 *                   A write is not atomic. The list is unordered and can include the system's files;
 *                   async saveToDirectory(name, mimeType, text) → true once written to a directory
 *                   that the user picks, or false if cancelled. It overwrites nothing, and a failed
 *                   write rejects and leaves no file
 *   documentPicker  async pickFile() → { name, size, async readBytes(), async discard() }, or null
 *                   if cancelled. Both methods delete the cached copy, so call at least one
 *   clipboard       async readText() → text, which is empty if there is none or pasting is denied
 *   mail            async isAvailable(); async composeMessage({ subject, body, attachments })
 *   sharing         async shareFile(uri, mimeType); async shareText(text)
 *   printer         async printHtml(html), which also resolves if cancelled;
 *                   async writePdf(name, html) → uri of an export. The region selects Letter or A4
 *   viewCapture     async writePicture(viewRef, { name, width, height }) → uri of a PNG export of
 *                   that size in pixels. The view must be mounted, with collapsable={false}
 *   links           async isReachable(url); async openUrl(url)
 *   localization    getLanguageTags() → ['es-MX', 'en-US']
 *   haptics         async playTick(), which never rejects
 *   screen          async keepAwake(tag), until allowSleep(tag) has released every tag;
 *                   async setPrivate(isPrivate), which on Android blanks the app in Recents and in
 *                   screenshots. None of them rejects
 *   splashScreen    hide()
 *   DatePicker      a component with the props { value, locale, onChange(date), onClose() }
 */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
