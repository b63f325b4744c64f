import { useState } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

function createFocusRegistry() {
  const inputs = new Map();
  let pendingKey = null;
  let focusedKey = null;

  /** Returns false if a virtualized list has not mounted the input. It is then focused on mount. */
  function focusInput(key) {
    const input = inputs.get(key);
    pendingKey = input ? null : key;
    focusedKey = key;
    // Android's back button hides the keyboard without a blur, and focus() is then ignored.
    if (input?.isFocused()) KeyboardController.setFocusTo('current');
    input?.focus();
    return Boolean(input);
  }

  function registerInput(key, input) {
    inputs.set(key, input);
    if (input && key === pendingKey) focusInput(key);
  }

  /** The key outlasts a blur, so that Next continues from the last field after a button press. */
  function setFocusedKey(key) {
    focusedKey = key;
  }

  return { focusInput, registerInput, setFocusedKey, getFocusedKey: () => focusedKey };
}

/** Returns a stable registry that focuses a screen's text inputs by key. */
export default function useFocusRegistry() {
  return useState(createFocusRegistry)[0];
}
