import { useEffect, useState } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/**
 * The height of the tallest keyboard opened since mounting. It never decreases, because a dialog
 * that followed a closing keyboard would move under the user's finger.
 */
export default function useReservedKeyboardHeight() {
  const [reservedHeight, setReservedHeight] = useState(0);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardWillShow', ({ height }) =>
      setReservedHeight((current) => Math.max(current, height)),
    );
    return () => subscription.remove();
  }, []);

  return reservedHeight;
}
