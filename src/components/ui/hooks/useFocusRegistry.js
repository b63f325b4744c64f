import { useState, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

function createFocusRegistry(initialKey = null) {
  const inputs = new Map();
  const listeners = new Set();
  let pendingKey = initialKey;
  let focusedKey = initialKey;

  /** The key outlasts a blur, so that Next continues from the last field after a button press. */
  function setFocusedKey(key) {
    if (key === focusedKey) return;
    const previousKey = focusedKey;
    focusedKey = key;
    pendingKey = null;
    listeners.forEach((listener) => listener(previousKey));
  }

  /** Returns false if the input is not mounted. Its key is then pending until it is. */
  function focusInput(key) {
    const input = inputs.get(key);
    setFocusedKey(key);
    pendingKey = input ? null : key;
    // Android's back button hides the keyboard without a blur, and focus() is then ignored.
    if (input?.isFocused()) KeyboardController.setFocusTo('current');
    input?.focus();
    return Boolean(input);
  }

  /** For an input that the next render mounts, or remounts elsewhere. */
  function focusOnMount(key) {
    setFocusedKey(key);
    pendingKey = key;
  }

  /** Focuses the input that is `offset` positions from the focused one in `keys`, if there is one. */
  function moveFocus(keys, offset) {
    const key = keys[keys.indexOf(focusedKey) + offset];
    if (key) focusInput(key);
  }

  function clearFocus() {
    setFocusedKey(null);
    Keyboard.dismiss();
  }

  function registerInput(key, input) {
    inputs.set(key, input);
    if (input && key === pendingKey) pendingKey = null;
  }

  /** Calls `listener(previousKey)` after each change of the focused key. */
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    focusInput,
    focusOnMount,
    moveFocus,
    clearFocus,
    registerInput,
    setFocusedKey,
    subscribe,
    getFocusedKey: () => focusedKey,
    isPending: (key) => key === pendingKey,
  };
}

/**
 * Returns a stable registry that focuses a screen's text inputs by key. An input whose key is
 * pending, as that of `getInitialKey()` is, must mount with `autoFocus`.
 */
export default function useFocusRegistry(getInitialKey) {
  return useState(() => createFocusRegistry(getInitialKey?.()))[0];
}

/** Subscribes to the focused key or, with `selectValue`, to only what that derives from it. */
export function useFocusedKey(focusRegistry, selectValue) {
  return useSyncExternalStore(focusRegistry.subscribe, () => {
    const key = focusRegistry.getFocusedKey();
    return selectValue ? selectValue(key) : key;
  });
}
