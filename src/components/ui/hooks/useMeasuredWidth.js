import { useState } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH } from '../../../theme';

/**
 * Returns `[width, onLayout]`. Before the first layout, `width` is the content width minus
 * `horizontalInset`, so the first render is usually final.
 */
export default function useMeasuredWidth(horizontalInset = 0) {
  const frame = useSafeAreaFrame();
  const [width, setWidth] = useState(Math.min(frame.width, MAX_CONTENT_WIDTH) - horizontalInset);

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is hidden behind another reports a width of 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return [width, handleLayout];
}
